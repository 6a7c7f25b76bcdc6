import axios from 'axios';

const STYLES_URL = 'https://api.mapbox.com/styles/v1/mapbox';
const DEFAULT_WORLDVIEW_PATTERN = /(\["get","worldview"\],\[[^\]]*)"US"/g;

/**
 * Returns `style` as JSON with every worldview filter set to India, whose law prescribes how its
 * borders are drawn. Throws when it has no such filter, so that other borders are never shown.
 */
function applyIndiaWorldview(style: unknown): string {
  const styleJson = JSON.stringify(style);
  const indiaStyleJson = styleJson.replace(DEFAULT_WORLDVIEW_PATTERN, '$1"IN"');
  if (indiaStyleJson === styleJson) throw new Error('Expected a worldview filter in the map style');
  return indiaStyleJson;
}

/** @rnmapbox/maps has no worldview option, so the style is edited before the map receives it. */
export async function fetchMapStyle(
  accessToken: string,
  isDark: boolean,
  signal: AbortSignal,
): Promise<string> {
  const response = await axios.get<unknown>(`${STYLES_URL}/${isDark ? 'dark-v11' : 'light-v11'}`, {
    params: { access_token: accessToken },
    signal,
  });
  return applyIndiaWorldview(response.data);
}
