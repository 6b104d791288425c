/** Follows the browser's text size, up to `growth` times. */
export const typeSize = (pixels: number, growth?: number): string =>
  growth ? `min(${pixels / 16}rem, ${pixels * growth}px)` : `${pixels / 16}rem`;
