import { lenient, type Runtime } from "./runtime";

/** React's own record of a view, which native code hands back with each event. */
type Fiber = { tag: number; return: Fiber | null };

/** A native view, with its styles resolved and flattened into its props. */
export type View = {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: View[];
  fiber: Fiber;
};

type Props = View["props"];
type Box = [x: number, y: number, width: number, height: number];

export const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };

const HOST_COMPONENT = 5;

/** Nothing lays views out here. What fills the screen is tall, and the rest is a row. */
function boxOf(view?: View): Box {
  const isTall = view?.name.includes("ScrollView") || view?.props.flex === 1;
  return [0, 0, DISPLAY.width, isTall ? 700 : 80];
}

const MEASURING = {
  getBoundingClientRect: boxOf,
  measure: (view: View, done: (...box: number[]) => void) => done(...boxOf(view), 0, 0),
  measureInWindow: (view: View, done: (...box: Box) => void) => done(...boxOf(view)),
  measureLayout: (view: View, _from: View, _failed: unknown, done: (...box: Box) => void) =>
    done(...boxOf(view)),
};

/** What React Native's element refs ask of the tree. */
export const NATIVE_DOM = {
  ...MEASURING,
  linkRootNode: (_tag: number, fiber: Fiber) => ({ name: "root", fiber, props: {}, children: [] }),
  isConnected: () => true,
  getChildNodes: () => [],
  getParentNode(view: View) {
    let parent = view.fiber?.return;
    while (parent && parent.tag !== HOST_COMPONENT) parent = parent.return;
    return parent ?? undefined;
  },
};

export const isModal = (view: View): boolean => view.name.endsWith("ModalHostView");

const isHidden = ({ props }: View): boolean =>
  props.importantForAccessibility === "no-hide-descendants" ||
  props.accessibilityElementsHidden === true ||
  props.display === "none";

export const withDescendants = (view: View): View[] => [
  view,
  ...view.children.flatMap(withDescendants),
];

/** A native stack shows only its last screen. */
const inFront = ({ name, children }: View) =>
  name.endsWith("ScreenStack") ? children.slice(-1) : children;

const reachable = (view: View): View[] =>
  isHidden(view) ? [] : [view, ...inFront(view).flatMap(reachable)];

export const textOf = (view: View): string =>
  reachable(view)
    .map(({ name, props }) => (name === "RCTRawText" ? props.text : ""))
    .join("");

/** What a screen reader calls the view. */
export const nameOf = (view: View): string => String(view.props.accessibilityLabel ?? textOf(view));

/** Stands in for Fabric, React Native's renderer: it keeps the tree of views, and draws nothing. */
export class Views {
  private roots: View[] = [];
  private readonly byTag = new Map<number, View>();
  private onEvent?: (fiber: Fiber, type: string, event: object) => void;

  constructor(private readonly runtime: Runtime) {
    Object.assign(runtime.global, {
      nativeFabricUIManager: lenient(runtime, this.fabric()),
      __nativeComponentRegistry__hasComponent: () => true,
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    });
  }

  get all(): View[] {
    return this.roots.flatMap(withDescendants);
  }

  /** What the student can reach: the topmost sheet, or else the screen in front. */
  get inReach(): View[] {
    const views = this.roots.flatMap(reachable);
    const sheet = views.findLast(isModal);
    return sheet ? reachable(sheet) : views;
  }

  send(view: View, type: string, event: object = {}): void {
    this.runtime.guard(() => this.onEvent?.(view.fiber, type, { target: view.tag, ...event }));
  }

  private keep(view: View): View {
    this.byTag.set(view.tag, view);
    return view;
  }

  private create(view: View): View {
    const [x, y, width, height] = boxOf(view);
    const layout = { x, y, width, height };
    if (view.props.onLayout) this.runtime.later(() => this.send(view, "topLayout", { layout }));
    if (isModal(view)) this.runtime.later(() => this.send(view, "topShow"));
    return this.keep(view);
  }

  private fabric() {
    const clone = (view: View, props?: Props, children = [...view.children]) =>
      this.keep({ ...view, props: { ...view.props, ...props }, children });
    return {
      ...MEASURING,
      createNode: (tag: number, name: string, _root: number, props: Props | null, fiber: Fiber) =>
        this.create({ tag, name, props: props ?? {}, fiber, children: [] }),
      cloneNode: clone,
      cloneNodeWithNewProps: clone,
      cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, props, []),
      appendChild: (parent: View, child: View) => parent.children.push(child),
      createChildSet: (): View[] => [],
      appendChildToSet: (set: View[], child: View) => set.push(child),
      completeRoot: (_tag: number, set: View[]) => (this.roots = set),
      registerEventHandler: (handler: Views["onEvent"]) => (this.onEvent = handler),
      findShadowNodeByTag_DEPRECATED: (tag: number) => this.byTag.get(tag),
      unstable_getCurrentEventPriority: () => 0,
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
    };
  }
}
