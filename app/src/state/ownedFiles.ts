import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { FileState, StoredFile } from '../storage/file';
import type { Owner } from '../storage/keys';
import { currentOwner, onOwnerChange, ownerFile } from './owner';

/** A file for each owner, and a store that shows the current owner's. Nothing is read until used. */
export function createOwnedFiles<Content, Change>(
  open: (owner: Owner) => StoredFile<Content, Change>,
) {
  const files = new Map<Owner, StoredFile<Content, Change>>();
  const store = createStore<FileState<Content>>(() => fileOf(currentOwner()).store.getState());
  let isInUse = false;

  function fileOf(owner: Owner) {
    const known = files.get(owner);
    if (known) return known;
    const file = open(owner);
    files.set(owner, file);
    file.store.subscribe((state) => owner === currentOwner() && store.setState(state));
    return file;
  }

  /** An edit belongs to the owner for whom it was asked, even if another signs in meanwhile. */
  async function inCurrentFile(work: (file: StoredFile<Content, Change>) => Promise<boolean>) {
    isInUse = true;
    if (ownerFile.store.getState().status !== 'ready' && !(await ownerFile.load())) {
      store.setState({ status: 'failed' });
      return false;
    }
    return work(fileOf(currentOwner()));
  }

  const load = () => inCurrentFile((file) => file.load());
  const change: StoredFile<Content, Change>['change'] = (decide) =>
    inCurrentFile((file) => file.change(decide));

  onOwnerChange((owner) => {
    store.setState(fileOf(owner).store.getState());
    if (isInUse) void load();
  });

  function useSelected<Selected>(select: (state: FileState<Content>) => Selected): Selected {
    useEffect(() => {
      if (store.getState().status !== 'ready') void load();
    }, []);
    return useStore(store, select);
  }

  return { store, fileOf, load, change, useSelected };
}
