import omit from 'lodash/omit';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

export const useQuotedRadiusStore = createPersistedStore({
  name: 'quoted-radii',
  version: 1,
  schema: z.object({ quotedRadii: z.record(z.string(), z.number().positive()) }),
  defaults: { quotedRadii: {} },
});

/** Null removes the brand's quote. */
export function setQuotedRadius(brandId: string, radiusM: number | null): void {
  useQuotedRadiusStore.setState(({ quotedRadii }) => ({
    quotedRadii:
      radiusM === null ? omit(quotedRadii, brandId) : { ...quotedRadii, [brandId]: radiusM },
  }));
}
