// Held at 1.4, which ships no types: 1.6 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
