const SCAN_KEY_PATTERN = /^mauka:scan:([^:]+):/;

export function getRecordKey(name: string): string {
  return `mauka:${name}`;
}

/** All rows of one scan share a prefix, so they can be found and removed together. */
export function getScanRecordKey(scanId: string, name: string): string {
  return getRecordKey(`scan:${scanId}:${name}`);
}

/** Returns the id of the scan that `key` belongs to, or null for any other key. */
export function parseScanId(key: string): string | null {
  return SCAN_KEY_PATTERN.exec(key)?.[1] ?? null;
}
