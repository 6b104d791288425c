/** A phone enlarges type by itself, as far as `maxFontSizeMultiplier` lets it. */
export const typeSize = (pixels: number, _growth?: number): number => pixels;
