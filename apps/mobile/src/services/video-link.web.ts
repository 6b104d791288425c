/** In a tab of its own, so that the timer and the music go on. */
export const openVideoLink = async (url: string): Promise<unknown> =>
  window.open(url, "_blank", "noopener,noreferrer");
