import { DAY, HOUR, MINUTE, SECOND } from "./days";
import { TRACKS, type Track } from "./tracks";

export const ROLES = ["student", "teacher", "moderator"] as const;
export const TEACHER_STATUSES = ["none", "pending", "approved"] as const;
export const USER_STATUSES = ["active", "suspended"] as const;
export const REPORT_TARGETS = ["post", "comment", "message", "user"] as const;
export const COMPLAINT_REASONS = ["spam", "abuse", "harmful", "other"] as const;
/** `worried` accuses nobody: it brings the author Support, tells a moderator and hides nothing. */
export const REPORT_REASONS = [...COMPLAINT_REASONS, "worried"] as const;
/** Preset lines: "Kolay gelsin", "Yapabilirsin", "Yanındayım", "Eline sağlık". */
export const CHEER_KINDS = ["kolay-gelsin", "yapabilirsin", "yanindayim", "eline-saglik"] as const;

export type Role = (typeof ROLES)[number];
export type TeacherStatus = (typeof TEACHER_STATUSES)[number];
export type UserStatus = (typeof USER_STATUSES)[number];
export type ReportTarget = (typeof REPORT_TARGETS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];
export type CheerKind = (typeof CHEER_KINDS)[number];

export const PAGE_SIZE = 20;
export const MESSAGE_PAGE_SIZE = 50;
export const REPORTS_TO_HIDE = 3;
/** How many earlier messages a moderator sees beside a reported one, if its reporter agrees. */
export const REPORT_CONTEXT_MESSAGES = 10;
export const MAX_PENDING_CONTACT_REQUESTS = 3;
export const CONTACT_REQUEST_LIFETIME = 14 * DAY;
/** How long someone whose friend or contact request was declined waits to ask that person again. */
export const DECLINED_WAIT = 7 * DAY;
export const FEATURED_TEACHERS = 10;
export const FEATURED_WINDOW = 30 * DAY;
export const ANSWERS_ON_HOME = 2;
export const MAX_SEAT_MINUTES = 180;

/** At most `max` in a window that opens with the first use, or in one Istanbul day. */
export type RateLimit = {
  max: number;
  per: number | "day";
  /** How much of `max` one network may use, so that a stranger leaves some for the owner. */
  fromOneNetwork?: number;
};

/** Keyed by the error code with which the server refuses. */
export const RATE_LIMITS = {
  /** Wrong codes for one address, however many codes were sent to it. */
  code_locked: { max: 20, per: HOUR, fromOneNetwork: 5 },
  code_address_limit: { max: 10, per: HOUR, fromOneNetwork: 5 },
  // A whole school can share one IP address.
  code_network_limit: { max: 1000, per: HOUR },
  verify_network_limit: { max: 3000, per: HOUR },
  /** For one sign-in, which needs four an hour. */
  refresh_limit: { max: 120, per: HOUR },
  post_too_soon: { max: 1, per: 30 * SECOND },
  post_daily_limit: { max: 30, per: "day" },
  comment_limit: { max: 20, per: MINUTE },
  like_limit: { max: 120, per: MINUTE },
  message_limit: { max: 60, per: MINUTE },
  report_limit: { max: 15, per: MINUTE },
  friend_request_limit: { max: 15, per: MINUTE },
  contact_request_limit: { max: 10, per: MINUTE },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

type Membership = {
  role: Role;
  teacherStatus: TeacherStatus;
  track: Track;
  teacherTracks: readonly Track[];
};

/** The feeds that someone can read and write in. */
export function tracksOf(member: Membership): Track[] {
  if (member.role === "moderator") return [...TRACKS];
  if (member.teacherStatus !== "approved") return [member.track];
  return TRACKS.filter((track) => track === member.track || member.teacherTracks.includes(track));
}

/** The teacher mark, and with it every way for a student to reach the teacher. */
export const isActiveTeacher = (user: { teacherStatus: TeacherStatus; status: UserStatus }) =>
  user.teacherStatus === "approved" && user.status === "active";

/** Only a student starts anything between a teacher and a student. */
export const mayAskToBeFriends = (asker: { role: Role }, other: { isTeacher: boolean }) =>
  asker.role !== "teacher" || other.isTeacher;

/** Which tracks' communities the operator has left on. */
export type CommunitySwitches = Record<Track, boolean>;

/** Those of someone's `tracks` whose community is on. */
export const openTracksOf = (tracks: readonly Track[], switches: CommunitySwitches): Track[] =>
  tracks.filter((track) => switches[track]);

/** The community is on for someone while any one of their `tracks` has it on. */
export const isCommunityOn = (tracks: readonly Track[], switches: CommunitySwitches): boolean =>
  openTracksOf(tracks, switches).length > 0;
