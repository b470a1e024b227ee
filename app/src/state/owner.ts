import { z } from 'zod';
import type { Unsubscribe } from '../platform/signal';
import { deviceKey, type Owner } from '../storage/keys';
import { createValueFile } from '../storage/valueFile';

const ownerSchema = z.union([z.literal('device'), z.templateLiteral(['account-', z.string()])]);

/** Whose data the app shows. Changing it turns every personal store to that owner's keys. */
export const ownerFile = createValueFile<Owner>(deviceKey('owner'), ownerSchema, 'device');

export const currentOwner = (): Owner => ownerFile.store.getState().content;

export const onOwnerChange = (listener: (owner: Owner) => void): Unsubscribe =>
  ownerFile.store.subscribe(({ content }, previous) => {
    if (content !== previous.content) listener(content);
  });
