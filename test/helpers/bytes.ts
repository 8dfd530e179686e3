export function sourceOf(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export async function bytesOf(fill) {
  const pieces = [];
  await fill((bytes) => pieces.push(Buffer.from(bytes)));
  return Buffer.concat(pieces);
}
