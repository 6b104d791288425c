import * as z from "zod/mini";

import { badgeSchema } from "../people/points";
import { quoteSchema, stepSchema } from "../quote/quote";

import { errorBodySchema } from "./errors";

type Schema = z.core.$ZodType;

/**
 * Kinds that are not worth losing their record over. A post is still a post under a new badge,
 * and a quote that was left out would move every other quote to another day.
 */
const STAND_INS = new Map<Schema, string>([
  [badgeSchema, "rookie"],
  [quoteSchema.shape.theme, "patience"],
  [stepSchema.shape.kind, "care"],
  [errorBodySchema.shape.code, "invalid_request"],
]);

const fits = (schema: Schema, value: unknown): boolean => z.safeParse(schema, value).success;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/**
 * What a newer server sent, without the parts that this app does not know. The smallest part that
 * can be spared goes: a list's item, a record's key, an optional field, or a kind that may be
 * `null`. What cannot be spared stays, and so still fails its schema.
 */
function withoutUnknown(schema: Schema, value: unknown): unknown {
  if (fits(schema, value)) return value;

  if (schema instanceof z.ZodMiniArray && Array.isArray(value)) {
    const { element } = schema.def;
    return value.map((item) => withoutUnknown(element, item)).filter((item) => fits(element, item));
  }
  if (schema instanceof z.ZodMiniObject && isObject(value)) {
    const fields = Object.entries<Schema>(schema.shape);
    return Object.fromEntries(
      fields.map(([name, field]) => [name, withoutUnknown(field, value[name])]),
    );
  }
  if (schema instanceof z.ZodMiniRecord && isObject(value)) {
    const { keyType, valueType } = schema.def;
    const known = Object.entries(value).filter(([key]) => fits(keyType, key));
    return Object.fromEntries(known.map(([key, each]) => [key, withoutUnknown(valueType, each)]));
  }
  if (schema instanceof z.ZodMiniOptional) {
    const inner = withoutUnknown(schema.def.innerType, value);
    return fits(schema, inner) ? inner : undefined;
  }
  if (schema instanceof z.ZodMiniNullable) {
    // A whole record that is `null` says something, such as that an account has no profile.
    const { innerType } = schema.def;
    return innerType instanceof z.ZodMiniEnum ? null : withoutUnknown(innerType, value);
  }
  if (schema instanceof z.ZodMiniUnion) {
    const readings = schema.def.options.map((option) => withoutUnknown(option, value));
    return readings.find((reading) => fits(schema, reading)) ?? value;
  }
  return typeof value === "string" ? (STAND_INS.get(schema) ?? value) : value;
}

/** Checks what the server sent. A reply that fits as it is is parsed once. */
export function safeParseReply<S extends Schema>(schema: S, reply: unknown) {
  const whole = z.safeParse(schema, reply);
  return whole.success ? whole : z.safeParse(schema, withoutUnknown(schema, reply));
}

export function parseReply<S extends Schema>(schema: S, reply: unknown): z.output<S> {
  const result = safeParseReply(schema, reply);
  if (!result.success) throw result.error;
  return result.data;
}
