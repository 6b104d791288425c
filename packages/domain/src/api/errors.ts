import * as z from "zod/mini";

/** Every stable error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_email: 400,
  text_empty: 400,
  text_too_long: 400,
  too_many_lines: 400,
  /** Obscenity, a slur, a sexual request, a threat, or urging someone to harm themself. */
  abusive_text: 400,
  contact_details: 400,
  /** The name passes for staff's, or a moderator has removed it. */
  name_not_allowed: 400,
  code_wrong: 400,
  own_friend_code: 400,

  /** The access token is missing, unknown or expired: refresh once. */
  unauthorized: 401,
  /** The refresh token was refused: sign in again. */
  session_ended: 401,
  account_deleted: 401,

  onboarding_required: 403,
  forbidden: 403,
  suspended: 403,
  community_off: 403,
  /** The teacher's `acceptsContact` is off. */
  contact_not_accepted: 403,
  /** A teacher cannot send a student a friend request. */
  student_asks_first: 403,

  not_found: 404,
  friend_code_unknown: 404,

  already_friends: 409,
  already_cheered: 409,
  recently_declined: 409,
  /** The student already has three pending contact requests. */
  contact_limit: 409,
  /** A pending request or an open thread with this teacher exists. */
  contact_exists: 409,
  /** The request, report or action was answered, withdrawn or undone in the meantime. */
  already_settled: 409,
  thread_closed: 409,
  /** The `Idempotency-Key` or `clientId` was used before, for something else. */
  key_reused: 409,

  code_expired: 410,
  body_too_large: 413,

  /** Five wrong codes. A new code does not help until `retryAfter` has passed. */
  code_locked: 429,
  code_address_limit: 429,
  code_network_limit: 429,
  verify_network_limit: 429,
  /** The sign-in stays good: refresh again after `retryAfter`. */
  refresh_limit: 429,
  post_too_soon: 429,
  post_daily_limit: 429,
  comment_limit: 429,
  like_limit: 429,
  message_limit: 429,
  report_limit: 429,
  friend_request_limit: 429,
  contact_request_limit: 429,

  internal: 500,
  mail_failed: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const isErrorCode = (value: string): value is ErrorCode =>
  Object.hasOwn(ERROR_STATUS, value);

export const ERROR_CODES = Object.keys(ERROR_STATUS).filter(isErrorCode);

export const errorBodySchema = z.object({
  code: z.enum(ERROR_CODES),
  /** English, for developers. The app words each code itself. */
  message: z.string(),
  /** Seconds to wait, on a 429. */
  retryAfter: z.optional(z.int()),
  /** The input field that was refused. */
  field: z.optional(z.string()),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
