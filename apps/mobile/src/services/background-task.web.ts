import type * as native from "./background-task";

// A closed page runs nothing.

export const defineBackgroundTask: typeof native.defineBackgroundTask = () => undefined;
export const registerBackgroundTask: typeof native.registerBackgroundTask = async () => undefined;
