declare module "fs-native-extensions" {
  /** Takes the operating system's exclusive lock on an open file, unless it is held. */
  export function tryLock(descriptor: number): boolean;
}
