import type { FastifyRequest } from 'fastify';
import type { Database } from '../../db/database';
import type { Values } from './form';
import { hasImage, IMAGE, storeImage } from './images';

export const UPLOAD_OPTIONS = {
  limits: { files: 1, fields: 20, fieldSize: 64 * 1024, fileSize: IMAGE.megabytes * 1024 * 1024 },
  // A file that is too large is one fault of the form, whose other fields are kept.
  throwFileSizeLimit: false,
};

/** A good image is stored at once, because a browser cannot be handed back the chosen file. */
export async function readAdUpload(request: FastifyRequest, db: Database) {
  const values: Values = {};
  let upload: Buffer | undefined;
  let imageFault: string | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      values[part.fieldname] = String(part.value);
      continue;
    }
    const data = await part.toBuffer();
    if (part.file.truncated) imageFault = `must be at most ${IMAGE.megabytes} MB`;
    else if (part.filename) upload = data;
  }
  const kept = String(values.imageId ?? '');
  const isKept = !values.removesImage && /^[\w.-]+$/.test(kept) && (await hasImage(db, kept));
  values.imageId = isKept ? kept : '';
  const stored = upload && (await storeImage(db, upload));
  if (stored && 'id' in stored) values.imageId = stored.id;
  else if (stored) imageFault = stored.fault;
  return { values, imageFault };
}
