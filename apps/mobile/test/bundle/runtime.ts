import { setImmediate as nextTurn } from "node:timers/promises";
import { createContext, runInContext, type Context } from "node:vm";

import { createClock } from "@sinonjs/fake-timers";

/** What V8 has and React Native's Hermes lacks. */
const NOT_IN_HERMES = [
  "globalThis.console",
  "globalThis.WebAssembly",
  "Array.prototype.toSorted",
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.Locale",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
];

const FRAME_MS = 16;
const ERROR_LEVEL = 3;

const nothing = () => undefined;

/** One run of the app's JavaScript thread: its globals, a clock that tests move, and its errors. */
export class Runtime {
  readonly global: Context = createContext({ atob, btoa, TextDecoder, TextEncoder });
  /** All that was thrown, or logged as an error. */
  readonly errors: unknown[] = [];
  private readonly clock: ReturnType<typeof createClock>;
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(readonly startedAt: number) {
    this.clock = createClock(startedAt);
    runInContext(NOT_IN_HERMES.map((name) => `delete ${name};`).join(""), this.global);
    runInContext("globalThis.global = globalThis.window = globalThis;", this.global);
    Object.assign(this.global, this.timers(), {
      HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
      RN$Bridgeless: true,
      RN$useAlwaysAvailableJSErrorHandling: true,
      RN$handleException: (error: unknown) => this.errors.push(error) > 0,
      RN$isRuntimeReady: () => true,
      RN$hasHandledFatalException: () => false,
      RN$inExceptionHandler: () => false,
      RN$notifyOfFatalException: nothing,
      RN$registerCallableModule: nothing,
      RN$registerExceptionListener: nothing,
      nativeLoggingHook: (text: string, level: number) =>
        level >= ERROR_LEVEL && this.errors.push(text),
    });
  }

  get now(): number {
    return this.clock.now;
  }

  /** Calls into the bundle as native code does: what it throws is noted, and stops nothing. */
  guard(call: () => unknown): void {
    try {
      call();
    } catch (error) {
      this.errors.push(error);
    }
  }

  /** Native code answers in a later task, never within the call. */
  later = (call: () => unknown, ms = 1): number =>
    Number(this.clock.setTimeout(() => this.guard(call), ms));

  reply = <T>(value?: T | Promise<T>): Promise<T | undefined> =>
    new Promise((resolve) => this.later(() => resolve(value)));

  /** The clock stands still for real work, so that a slow machine never looks like a slow server. */
  awaitReal(work: Promise<unknown>): void {
    const done = work.finally(() => this.underWay.delete(done));
    this.underWay.add(done);
  }

  /** Sends one of React Native's device events. */
  emit = (name: string, event?: unknown): void =>
    this.guard(() => this.global.__rctDeviceEventEmitter.emit(name, event));

  /** Lets that much time pass, and runs what falls due in it. */
  async wait(ms: number): Promise<void> {
    let isOver = false;
    this.later(() => (isOver = true), ms);
    for (;;) {
      await nextTurn();
      if (this.underWay.size > 0) await Promise.all(this.underWay);
      else if (isOver) return;
      else this.clock.next();
    }
  }

  /** Moves the clock as a phone's sleep does: each timer that fell due runs once, on waking. */
  sleep(ms: number): void {
    this.clock.jump(ms);
  }

  private timers() {
    const { clock } = this;
    type Task = (...args: unknown[]) => unknown;
    const sinceStart = () => clock.now - this.startedAt;
    const clear = (id?: number) => clock.clearTimeout(id);
    return {
      Date: clock.Date,
      nativePerformanceNow: sinceStart,
      setTimeout: (task: Task, ms = 0, ...args: unknown[]) => this.later(() => task(...args), ms),
      setInterval: (task: Task, ms = 1) => Number(clock.setInterval(() => this.guard(task), ms)),
      requestAnimationFrame: (task: Task) => this.later(() => task(sinceStart()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    };
  }
}

/**
 * A native module of which only `known` matters. Any other method does nothing, and resolves to
 * nothing if its name ends in "Async".
 */
export const lenient = <Known extends object>(runtime: Runtime, known: Known): Known =>
  new Proxy(known, {
    get(target, name) {
      if (name in target || typeof name !== "string" || /^(then$|\$\$|__)/.test(name)) {
        return Reflect.get(target, name);
      }
      if (name === "getConstants") return () => ({});
      return name.endsWith("Async") ? () => runtime.reply() : nothing;
    },
  });
