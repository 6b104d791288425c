/** `askable` can still show the system's dialog; `refused` changes only on the system's page. */
export type NotificationAccess = "granted" | "askable" | "refused" | "unsupported";
