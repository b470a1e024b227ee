import type { z } from 'zod';
import { ownedKey, type Collection } from '../storage/keys';
import { createRecordFile, type Records, type StoredRecord } from '../storage/recordFile';
import { createOwnedFiles } from './ownedFiles';

interface Edit<Item> {
  save?: readonly Item[];
  /** Ids. */
  remove?: readonly string[];
}

/**
 * The current owner's records of one kind, read when first used. Writes give false if they failed,
 * which the user has been told. `change` and `fileOf(owner).change` save whole records as given,
 * which is how the server's are applied.
 */
export function createRecordStore<Item extends { id: string }>(
  collection: Collection,
  schema: z.ZodType<Item>,
) {
  const files = createOwnedFiles((owner) => createRecordFile(ownedKey(owner, collection), schema));

  /** Saves all of the user's edit or none. `decide` sees every earlier edit, and may throw. */
  const edit = (decide: (items: readonly Item[]) => Edit<Item>): Promise<boolean> =>
    files.change(({ items, records }: Records<Item>) => {
      const unsent = (id: string, item: Item | null): StoredRecord<Item> => ({
        id,
        revision: records.get(id)?.revision ?? 0,
        isUnsent: true,
        item,
      });
      const { save = [], remove = [] } = decide(items);
      return [
        ...save.map((item) => unsent(item.id, item)),
        ...remove.map((id) => unsent(id, null)),
      ];
    });

  return {
    ...files,
    edit,
    save: (item: Item) => edit(() => ({ save: [item] })),
    remove: (id: string) => edit(() => ({ remove: [id] })),
    getItems: () => files.store.getState().content.items,
    useItems: () => files.useSelected((state) => state.content.items),
    useStatus: () => files.useSelected((state) => state.status),
  };
}
