const never = new Promise<never>(() => undefined);

/** The phone's AsyncStorage, with the faults of a real one. It outlives the app. */
export class FakeStorage {
  readonly data = new Map<string, string>();
  /** How long each call takes. */
  delayMs = 0;
  /** Refuses every write that needs more room. */
  isFull = false;
  /** The phone dies when it has made this many more writes. */
  writesUntilDeath = Infinity;
  writeCount = 0;
  private faults: { kind: "read" | "write"; key: string }[] = [];
  private life = 0;

  /** The next read or write of a key that holds `key` throws. */
  throwOnce(kind: "read" | "write", key = ""): void {
    this.faults.push({ kind, key });
  }

  /** No call of the app that is running now will land or return. */
  cutOff(): void {
    this.life += 1;
    this.writesUntilDeath = Infinity;
  }

  /** The module as one run of the app sees it. */
  open() {
    const { life, data } = this;
    const access = async <T>(kind: "read" | "write", key: string, act: () => T): Promise<T> => {
      const { delayMs } = this;
      await (delayMs > 0 && new Promise((resolve) => setTimeout(resolve, delayMs)));
      if (life === this.life && kind === "write" && this.writesUntilDeath-- === 0) this.cutOff();
      if (life !== this.life) return never;
      this.throwIfFaulty(kind, key);
      if (kind === "write") this.writeCount += 1;
      return act();
    };
    const put = (key: string, text: string) => {
      if (this.isFull && text.length > (data.get(key)?.length ?? 0)) throw new Error("SQLITE_FULL");
      data.set(key, text);
    };
    return {
      getItem: (key: string) => access("read", key, () => data.get(key) ?? null),
      getAllKeys: () => access("read", "", () => [...data.keys()]),
      setItem: (key: string, text: string) => access("write", key, () => put(key, text)),
      removeItem: (key: string) => access("write", key, () => void data.delete(key)),
    };
  }

  private throwIfFaulty(kind: "read" | "write", key: string): void {
    const index = this.faults.findIndex((fault) => fault.kind === kind && key.includes(fault.key));
    if (index < 0) return;
    this.faults.splice(index, 1);
    throw new Error(`Could not ${kind} ${key}`);
  }
}
