import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';

const ADLER_MODULUS = 65_521;
const CHECKSUM_BYTES = 4;

function computeAdler32(bytes: Uint8Array): number {
  let low = 1;
  let high = 0;
  // The sums stay exact in a double for inputs of several megabytes.
  for (let index = 0; index < bytes.length; index++) {
    low += bytes[index];
    high += low;
  }
  return (high % ADLER_MODULUS) * 0x10000 + (low % ADLER_MODULUS);
}

/** Returns `value` as JSON in a base64 zlib stream, since AsyncStorage holds only text. */
export function compressJson(value: unknown): string {
  const stream = zlibSync(strToU8(JSON.stringify(value)), { level: 3 });
  return btoa(strFromU8(stream, true));
}

/** Reverses `compressJson`. Throws when `text` is truncated or altered. */
export function decompressJson(text: string): unknown {
  const stream = strToU8(atob(text), true);
  const bytes = unzlibSync(stream);
  // fflate writes zlib's trailing checksum but does not verify it.
  const checksum = new DataView(stream.buffer).getUint32(stream.length - CHECKSUM_BYTES);
  if (checksum !== computeAdler32(bytes)) throw new Error('zlib checksum mismatch');
  return JSON.parse(strFromU8(bytes));
}
