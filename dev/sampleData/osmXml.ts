import escape from 'lodash/escape';

import { createProjection, type LatLng, type Offset } from '../../src/domain/geo/distance';

export type Tags = Record<string, string>;

/** A node, or with `sideM` a square outline, at metres east and north of its area's centre. */
export interface MapObject extends Offset {
  tags: Tags;
  sideM?: number;
}

export interface MapArea {
  centre: LatLng;
  objects: MapObject[];
}

export const SAMPLE_DATE = '2026-12-01';
const METADATA = `version="1" timestamp="${SAMPLE_DATE}T00:00:00Z"`;
const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${escape(key)}" v="${escape(value)}"/>`)
    .join('');
}

export function formatOsmXml(areas: MapArea[]): string {
  const nodes: string[] = [];
  const ways: string[] = [];
  const addNode = ({ lat, lng }: LatLng, tags: Tags = {}): number => {
    const position = `lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"`;
    const id = nodes.length + 1;
    nodes.push(`<node id="${id}" ${METADATA} ${position}>${formatTags(tags)}</node>`);
    return id;
  };
  const addOutline = (corners: LatLng[], tags: Tags): void => {
    const nodeIds = corners.map((corner) => addNode(corner));
    const references = [...nodeIds, nodeIds[0]].map((id) => `<nd ref="${id}"/>`).join('');
    ways.push(`<way id="${ways.length + 1}" ${METADATA}>${references}${formatTags(tags)}</way>`);
  };

  for (const { centre, objects } of areas) {
    const { toLatLng } = createProjection(centre);
    for (const { x, y, tags, sideM } of objects) {
      if (sideM === undefined) {
        addNode(toLatLng({ x, y }), tags);
      } else {
        const corners = CORNER_SIGNS.map(([east, north]) =>
          toLatLng({ x: x + (east * sideM) / 2, y: y + (north * sideM) / 2 }),
        );
        addOutline(corners, tags);
      }
    }
  }
  const header = ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">'];
  return [...header, ...nodes, ...ways, '</osm>', ''].join('\n');
}
