import type { ServerEvents } from "@gunbegun/domain/api/chat";
import type { Role, UserStatus } from "@gunbegun/domain/community";
import type { Content } from "@gunbegun/domain/content";
import type { Instant } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import type { SQLWrapper } from "drizzle-orm";
import type { Server, Socket } from "socket.io";

import type { Database } from "./db/database";
import type { Mailer } from "./mailer";
import type { Settings } from "./settings";

export type Clock = () => Instant;

/** What a client sends is unknown until a schema has checked it. */
type Incoming = Record<string, (...input: unknown[]) => void>;
/** What the handshake found out: the rooms to join, and how long the token has left. */
type Admission = { rooms: string[]; lifeLeft: number };

export type Realtime = Server<Incoming, ServerEvents, Incoming, Admission>;
export type Connection = Socket<Incoming, ServerEvents, Incoming, Admission>;

/** All that one piece of work can reach. Inside a transaction, `db` is that transaction. */
export interface Scope {
  db: Database;
  /** Read once, so that the work sees one day even when it runs through midnight. */
  now: Instant;
  settings: Settings;
  content: Content;
  mailer: Mailer;
  io: Realtime;
}

/** All that an operator's command has, since no server need be running. */
export type Records = Pick<Scope, "db" | "now">;

export interface Viewer {
  id: string;
  role: Role;
  status: UserStatus;
  track: Track;
  /** The feeds that are the viewer's, whether or not their community is switched on. */
  tracks: Track[];
}

export interface Idempotency {
  keyHash: string;
  requestHash: string;
}

/** Work on behalf of an onboarded user. */
export interface Call extends Scope {
  viewer: Viewer;
  idempotency?: Idempotency;
}

/** What the conditions of a query read of a call. A prepared query has expressions in it. */
export interface Asker extends Pick<Scope, "db" | "settings"> {
  now: Instant | SQLWrapper;
  viewer: Pick<Viewer, "role" | "tracks"> & { id: string | SQLWrapper };
}
