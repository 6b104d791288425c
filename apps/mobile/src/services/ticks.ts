type Subscribe = (listener: () => void) => () => void;

/** For `useSyncExternalStore`, where what is read is the clock. Make it once, outside the component. */
export const every =
  (ms: number): Subscribe =>
  (listener) => {
    const interval = setInterval(listener, ms);
    return () => clearInterval(interval);
  };

export const never: Subscribe = () => () => undefined;
