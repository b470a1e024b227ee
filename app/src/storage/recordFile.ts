import { z } from 'zod';
import { createFile, type StoredFile } from './file';
import { createRecordPages } from './recordPages';

export interface StoredRecord<Item> {
  /** A UUID. */
  id: string;
  /** The server's revision that this record started from; 0 if the server never had it. */
  revision: number;
  /** Changed on this phone since the server last saw it. */
  isUnsent: boolean;
  /** Null is the deletion marker, kept so that a sync cannot bring the item back. */
  item: Item | null;
}

export interface Records<Item> {
  /** With deletion markers. An unchanged record stays the same object. */
  records: ReadonlyMap<string, StoredRecord<Item>>;
  /** What is not deleted, in no dependable order. */
  items: readonly Item[];
}

export type RecordFile<Item> = StoredFile<Records<Item>, StoredRecord<Item>[]>;

function withItems<Item>(records: Map<string, StoredRecord<Item>>): Records<Item> {
  const items: Item[] = [];
  for (const { item } of records.values()) if (item !== null) items.push(item);
  return { records, items };
}

export function createRecordFile<Item>(key: string, item: z.ZodType<Item>): RecordFile<Item> {
  const recordSchema = z.object({
    id: z.string(),
    revision: z.int(),
    isUnsent: z.boolean(),
    item: item.nullable(),
  }) as z.ZodType<StoredRecord<Item>>;
  const pages = createRecordPages(key, recordSchema);
  return createFile({
    initial: withItems<Item>(new Map()),
    read: async () => withItems(await pages.read()),
    async write(unchecked, content) {
      if (unchecked.length === 0) return content;
      // Checked on the way in too, so that nothing is saved that the next start would set aside.
      const changed = unchecked.map((record) => recordSchema.parse(record));
      await pages.commit(changed);
      const records = new Map(content.records);
      for (const record of changed) records.set(record.id, record);
      return withItems(records);
    },
  });
}
