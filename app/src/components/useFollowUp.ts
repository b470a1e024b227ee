import { useRef } from 'react';

/** Closes an overlay first and acts once it has gone, so that the action may open another. */
export function useFollowUp(close: () => void) {
  const pending = useRef<(() => void) | null>(null);
  return {
    closeThen(action: () => void) {
      pending.current = action;
      close();
    },
    onClosed() {
      const action = pending.current;
      pending.current = null;
      action?.();
    },
  };
}
