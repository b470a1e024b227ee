import { reportError } from './crashReporter';

export type Unsubscribe = () => void;

/** An event with any number of listeners, none of which can keep it from the others. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener: (value: Value) => unknown): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value): void {
      for (const listener of [...listeners]) {
        const call = async () => listener(value);
        call().catch((error) => reportError(error, 'handling an event'));
      }
    },
  };
}
