/** Returns the address of the API that `npm run dev` starts beside the bundler at `bundlerUrl`. */
export function getDevApiUrl(bundlerUrl: string): string {
  return `http://${new URL(bundlerUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
