import { CATALOGUE, IDEA_IDS, type IdeaId } from '@/domain/ideas/catalogue';
import { buildPoi, buildScan, getPosition } from '@/testing/scanBuilders';

import { buildChecklist } from './steps';
import { findSuppliers } from './suppliers';

function listSteps(ideaId: IdeaId) {
  return buildChecklist(CATALOGUE[ideaId]).flatMap(({ steps }) => steps);
}

test('every idea lists its licences, and no step twice', () => {
  for (const ideaId of IDEA_IDS) {
    const steps = listSteps(ideaId);
    expect(steps).toEqual(expect.arrayContaining(CATALOGUE[ideaId].licences));
    expect(steps).toEqual([...new Set(steps)]);
  }
});

test('a cart chooses a pitch and signs no rent agreement', () => {
  expect(listSteps('chaat_cart')).toContain('choosePitch');
  expect(listSteps('chaat_cart')).not.toContain('signAgreement');
});

test('only a trade with staff hires them', () => {
  expect(listSteps('restaurant')).toContain('hireStaff');
  expect(listSteps('ironing_stall')).not.toContain('hireStaff');
});

test('suppliers are those of the trade, from the scan and its buffer, nearest first', () => {
  const buildSupplier = (name: string, eastM: number, category: 'grocery' | 'clothes') =>
    buildPoi({ type: 'supplier', name, supplies: [category], ...getPosition(eastM) });
  const scan = buildScan({
    pois: [
      buildSupplier('Middle', 900, 'grocery'),
      buildSupplier('Cloth', 50, 'clothes'),
      buildSupplier('Near', 200, 'grocery'),
      buildPoi({ type: 'college' }),
    ],
    bufferPois: [buildSupplier('Far', 1400, 'grocery')],
  });

  expect(findSuppliers(scan, 'grocery').map(({ name }) => name)).toEqual(['Near', 'Middle', 'Far']);
});
