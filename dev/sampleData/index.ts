import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { buildNeighbourhood } from './neighbourhood';
import { formatOsmXml } from './osmXml';
import { createRandom } from './random';
import { buildTown } from './town';

const SEED = 20_270_111;

/**
 * Writes the invented map as OSM XML. An up-to-date file is left untouched, because
 * `import-osm --skip-unchanged` compares modification times.
 */
export function writeSampleMap(outputPath: string): void {
  const random = createRandom(SEED);
  const xml = formatOsmXml([buildNeighbourhood(random), buildTown(random)]);
  if (!existsSync(outputPath) || readFileSync(outputPath, 'utf8') !== xml) {
    writeFileSync(outputPath, xml);
  }
}
