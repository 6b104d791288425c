/** NetInfo does not hear these two events in a browser that has `navigator.connection`. */
export function watchLink(listener: (hasLink: boolean) => void): () => void {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const name of ["online", "offline"]) {
    window.addEventListener(name, report, { signal: watching.signal });
  }
  report();
  return () => watching.abort();
}
