/** Another tab shares this storage; a tab that kept its own copy would write over the other's. */
export function onOutsideChange(listener: (key: string) => void): void {
  window.addEventListener("storage", ({ key }) => {
    if (key) listener(key);
  });
}
