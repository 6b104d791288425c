import { bigint, boolean, integer, timestamp, uuid } from "drizzle-orm/pg-core";

export const CASCADE = { onDelete: "cascade" } as const;
export const SET_NULL = { onDelete: "set null" } as const;

export const id = () => uuid().primaryKey().defaultRandom();

/** The order of arrival, which lists page by. Times can tie, and ids are random. */
export const seq = () => bigint({ mode: "number" }).generatedByDefaultAsIdentity();

/** Never filled in by the database: every time comes from the server's clock. */
export const instant = () => timestamp({ withTimezone: true });

export const counter = () => integer().notNull().default(0);
export const flag = () => boolean().notNull().default(false);
