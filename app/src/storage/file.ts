import { createStore, type StoreApi } from 'zustand';
import { createQueue } from '../platform/queues';
import { attempt } from './problems';

export interface FileState<Content> {
  status: 'loading' | 'ready' | 'failed';
  content: Content;
}

export interface StoredFile<Content, Change> {
  store: StoreApi<FileState<Content>>;
  /** Reads once, or again after a failure. False if that failed, which the user has been told. */
  load(): Promise<boolean>;
  /**
   * Saves the change that `decide` makes of the content, after every earlier change; undefined
   * means none. False if saving failed, which the user has been told. `decide` may throw to refuse.
   */
  change(decide: (content: Content) => Change | undefined): Promise<boolean>;
}

interface Format<Content, Change> {
  initial: Content;
  read(): Promise<Content>;
  write(change: Change, content: Content): Promise<Content>;
}

/** Stored content with its copy in memory, which changes only once a change is on disk. */
export function createFile<Content, Change>({
  initial,
  read,
  write,
}: Format<Content, Change>): StoredFile<Content, Change> {
  const store = createStore<FileState<Content>>(() => ({ status: 'loading', content: initial }));
  const enqueue = createQueue();

  async function ensureRead() {
    if (store.getState().status === 'ready') return true;
    const isRead = await attempt('loadFailed', async () =>
      store.setState({ status: 'ready', content: await read() }),
    );
    if (!isRead) store.setState({ status: 'failed' });
    return isRead;
  }

  return {
    store,
    load: () => enqueue(ensureRead),
    change: (decide) =>
      enqueue(async () => {
        if (!(await ensureRead())) return false;
        const { content } = store.getState();
        const change = decide(content);
        if (change === undefined) return true;
        return attempt('saveFailed', async () =>
          store.setState({ content: await write(change, content) }),
        );
      }),
  };
}
