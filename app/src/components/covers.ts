import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Whatever lies over the screen now (sheets, menus, dialogs), the topmost last. */
export const useCovers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a cover while `isCovering`, and returns its id. */
export function useCover(isCovering: boolean): string {
  const id = useId();
  useEffect(() => {
    if (!isCovering) return;
    useCovers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useCovers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isCovering]);
  return id;
}
