import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { notFound } from '../../http/errors';
import type { Http } from '../../http/http';
import { adImages } from '../tables';

export const IMAGE = { width: 1200, height: 628, leastWidth: 600, leastHeight: 314, megabytes: 10 };
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MOST_PIXELS = 50_000_000;

type Converted = { data: Buffer } | { fault: string };

/** Drawn afresh, so that no metadata, animation or trailing bytes of the upload reach readers. */
async function convert(upload: Buffer): Promise<Converted> {
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, autoOrient } = await image.metadata();
  const { width, height } = autoOrient;
  if (!IMAGE_TYPES.includes(`image/${format}`)) return { fault: 'must be JPEG, PNG or WebP' };
  if (width * height > MOST_PIXELS) return { fault: 'must have at most 50 megapixels' };
  if (width < IMAGE.leastWidth || height < IMAGE.leastHeight) {
    const least = `${IMAGE.leastWidth} × ${IMAGE.leastHeight}`;
    return { fault: `must be at least ${least} pixels, and is ${width} × ${height}` };
  }
  return { data: await image.resize(IMAGE.width, IMAGE.height).webp().toBuffer() };
}

export async function storeImage(db: Database, upload: Buffer) {
  const result = await convert(upload).catch(() => ({
    fault: 'could not be read: it is damaged, or is not JPEG, PNG or WebP',
  }));
  if ('fault' in result) return result;
  const id = `${createHash('sha256').update(result.data).digest('hex').slice(0, 32)}.webp`;
  await db
    .insert(adImages)
    .values({ id, contentType: 'image/webp', data: result.data })
    .onConflictDoNothing();
  return { id };
}

export const hasImage = async (db: Database, id: string) =>
  (await db.$count(adImages, eq(adImages.id, id))) > 0;

export function serveImages(http: Http, db: Database) {
  const params = z.object({ id: z.string().regex(/^[\w.-]+$/) });
  http.get('/ads/images/:id', { schema: { params } }, async (request, reply) => {
    const [image] = await db.select().from(adImages).where(eq(adImages.id, request.params.id));
    if (!image) throw notFound('image');
    return reply
      .type(image.contentType)
      .header('x-content-type-options', 'nosniff')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(Buffer.from(image.data));
  });
}
