/** Splits a scan's address, "Indiranagar, Bengaluru", into the area and its city or state. */
export function splitAddress(address: string): { area: string; region: string } {
  const [area, ...regionParts] = address.split(', ');
  return { area, region: regionParts.join(', ') };
}
