/** Every connection of a user, on every process. */
export const userRoom = (userId: string) => `user:${userId}`;

/** The connections that one sign-in opened. */
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
