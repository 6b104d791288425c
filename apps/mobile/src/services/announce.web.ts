// A browser's screen reader follows `aria-live` by itself.
export const announce = (_text: string): void => undefined;
