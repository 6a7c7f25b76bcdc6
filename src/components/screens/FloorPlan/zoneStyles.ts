import type { ColorName } from '@/constants/colors';
import { ZONE_REQUIREMENTS } from '@/domain/floorPlan/requirements';
import type { Layout, Zone } from '@/domain/floorPlan/types';
import type { IdeaId } from '@/domain/ideas/catalogue';

const ZONE_COLORS: ColorName[] = ['ochre', 'blue', 'green', 'violet', 'pink'];

export interface StyledZone extends Zone {
  /** From 1; shown in the legend, and on the drawing where the name does not fit. */
  number: number;
  color: ColorName;
}

/** Orders the zones as the trade lists them, so that each keeps its colour in every layout. */
export function getStyledZones(ideaId: IdeaId, layout: Layout): StyledZone[] {
  return ZONE_REQUIREMENTS[ideaId].zones.flatMap(({ kind }, index) => {
    const zone = layout.zones.find((item) => item.kind === kind);
    return zone ? [{ ...zone, number: index + 1, color: ZONE_COLORS[index] }] : [];
  });
}
