/** Returns the API address on `host`, the machine that runs `npm run dev`. */
export function getDevApiUrl(host: string): string {
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
