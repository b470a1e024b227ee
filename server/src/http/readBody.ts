/** A fetched reply's bytes after decompression, or null as soon as they pass the limit. */
export async function readBody(body: AsyncIterable<Uint8Array> | null, mostMegabytes: number) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > mostMegabytes * 2 ** 20) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
