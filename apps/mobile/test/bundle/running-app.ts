import type { Phone } from "../native/phone";

import type { Bundle } from "./bundle";
import { installExpoModules, type Requests } from "./expo-modules";
import { networkModules } from "./network";
import { Runtime } from "./runtime";
import { installTurboModules } from "./turbo-modules";
import { isModal, nameOf, textOf, Views, type View } from "./views";

type Factory = (...args: unknown[]) => void;
type Name = string | RegExp;

export type Setting = {
  phone: Phone;
  /** The server's address, as the build was given it. */
  server: string;
  now: number;
  /** Leaves out each module whose code matches, as a faulty build would. */
  without?: RegExp;
};

const STEP_MS = 50;
const PATIENCE_MS = 10_000;
/** Long enough for a screen or a sheet to have opened. */
const SETTLE_MS = 600;

const matches = (text: string, name: Name) =>
  typeof name === "string" ? text === name : name.test(text);

/** A phone bundle from its first line until it is killed, driven as a student drives it. */
export class RunningApp {
  readonly runtime: Runtime;
  readonly views: Views;
  readonly requests: Requests;
  /** How many of the bundle's modules have run. */
  moduleCount = 0;
  private readonly phone: Phone;
  private readonly hangUp: () => void;

  constructor(
    private readonly bundle: Bundle,
    { phone, server, now, without }: Setting,
  ) {
    const runtime = new Runtime(now);
    const { Networking, WebSocketModule, hangUp } = networkModules(runtime, phone, server);
    const network = { Networking: Networking[bundle.platform], WebSocketModule };
    installTurboModules(runtime, phone, bundle.platform, network);
    this.requests = installExpoModules(runtime, phone, server);
    this.views = new Views(runtime);
    this.runtime = runtime;
    this.phone = phone;
    this.hangUp = hangUp;
    this.watchModules(without);
  }

  get errors(): string[] {
    return this.runtime.errors.map((error) => this.bundle.describe(error));
  }

  get texts(): string[] {
    return this.views.inReach.filter(({ name }) => name === "RCTText").map(textOf);
  }

  /** Runs the bundle and mounts nothing, as the system does for a background task. */
  load(): this {
    this.runtime.guard(() => this.bundle.script.runInContext(this.runtime.global));
    return this;
  }

  show(): this {
    const root = { rootTag: 11, initialProps: {}, fabric: true };
    this.runtime.guard(() => this.runtime.global.RN$AppRegistry.runApplication("main", root));
    return this;
  }

  kill(): void {
    this.phone.kill();
    this.hangUp();
  }

  /** Lets time pass until `look` finds something. */
  async until<T>(what: string, look: () => T | undefined | false, stepMs = STEP_MS): Promise<T> {
    for (let waited = 0; waited < PATIENCE_MS; waited += stepMs) {
      const found = look();
      if (found) return found;
      await this.runtime.wait(stepMs);
    }
    const seen = [`In reach: ${this.texts.join(" | ")}`, ...this.errors];
    throw new Error([`Waited in vain for ${what}.`, ...seen].join("\n"));
  }

  see = (text: Name): Promise<View> =>
    this.find(text, ({ name, props }) => name === "RCTText" || Boolean(props.accessibilityLabel));

  async press(name: Name): Promise<void> {
    const view = await this.find(
      name,
      ({ name, props }) => name === "RCTView" && !!props.accessible,
    );
    const touch = { identifier: 0, pageX: 9, pageY: 9, target: view.tag };
    const event = () => ({ ...touch, changedTouches: [{ ...touch, timestamp: this.runtime.now }] });
    this.views.send(view, "topTouchStart", { ...event(), touches: [touch] });
    await this.runtime.wait(STEP_MS);
    this.views.send(view, "topTouchEnd", { ...event(), touches: [] });
    await this.settle();
  }

  async fill(label: Name, text: string): Promise<void> {
    const field = await this.find(label, ({ name }) => name.includes("TextInput"));
    const eventCount = Number(field.props.mostRecentEventCount ?? 0) + 1;
    this.views.send(field, "topChange", { text, eventCount });
    await this.settle();
  }

  /** Closes the topmost sheet as Android's Back does, if one is open. */
  async closeSheet(): Promise<void> {
    const sheet = this.views.inReach.find(isModal);
    if (sheet) this.views.send(sheet, "topRequestClose");
    await this.settle();
  }

  async openLink(path: string): Promise<void> {
    this.phone.events.emit("url", { url: `gunbegun://app/${path}` });
    await this.settle();
  }

  settle = (): Promise<void> => this.runtime.wait(SETTLE_MS);

  private find = (name: Name, isKind: (view: View) => boolean) =>
    this.until(`"${name}"`, () =>
      this.views.inReach.find((view) => isKind(view) && matches(nameOf(view), name)),
    );

  /** Comes between the bundle and `__d`, with which Metro defines each module. */
  private watchModules(without?: RegExp): void {
    let define: Factory | undefined;
    const watched = (factory: Factory, ...rest: unknown[]) =>
      define?.(
        (...args: unknown[]) => {
          this.moduleCount += 1;
          if (!without?.test(String(factory))) factory(...args);
        },
        ...rest,
      );
    Object.defineProperty(this.runtime.global, "__d", {
      set: (metros: Factory) => (define = metros),
      get: () => define && watched,
    });
  }
}
