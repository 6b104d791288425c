export async function askNotificationPermission(): Promise<void> {} // STUB
