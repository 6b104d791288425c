/** On a phone, nothing else writes to the app's storage. */
export function onOutsideChange(_listener: (key: string) => void): void {}
