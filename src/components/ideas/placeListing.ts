import { toShopDot } from '@/components/map/shopDots';
import type { MapDot } from '@/components/map/types';
import { GROUP_COLORS } from '@/constants/groupColors';
import { getIdeaCompetitors, getSourcePlaces } from '@/domain/ideas/evidence';
import { CATCHMENT_RADIUS_M } from '@/domain/ideas/people';
import type { GroupEstimate, Idea } from '@/domain/ideas/types';
import type { Poi, ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import { describeCount } from '@/utils/describeReason';
import { formatHours } from '@/utils/format';
import { formatEstimate } from '@/utils/numbers';

export interface ListedPlace extends MapDot {
  name: string;
  detail?: string;
  distanceM: number;
}

/** The text, rows and map dots of one kind of place around the pin. */
interface PlaceListing {
  title: string;
  summary: string;
  radiusM: number;
  places: ListedPlace[];
}

type FormatDistance = (distanceM: number) => string;

export function getCompetitorListing(
  scan: ScanResult,
  idea: Idea,
  formatDistance: FormatDistance,
): PlaceListing {
  const { category } = idea;
  const getNoun = (count: number): string => t(`categories.${category}.noun`, { count });
  const places = getIdeaCompetitors(scan, idea).map((competitor) => ({
    ...toShopDot(competitor),
    distanceM: competitor.distanceM,
    name: competitor.name || t('report.competitors.unnamed', { noun: getNoun(1) }),
    detail: competitor.hours ? formatHours(competitor.hours) : undefined,
  }));
  const count = places.length;
  return {
    title: t('ideaDetail.competitors.title', {
      count,
      noun: getNoun(count),
      competitors: describeCount({ kind: category, count }),
    }),
    summary: t('ideaDetail.competitors.summary', { count, distance: formatDistance(scan.radiusM) }),
    radiusM: scan.radiusM,
    places,
  };
}

function describePoi({ type, headcount }: Poi): string {
  const typeName = t(`poiTypes.${type}`);
  return headcount === 0
    ? typeName
    : t('ideaDetail.places.headcount', { type: typeName, people: formatEstimate(headcount) });
}

export function getGroupListing(
  scan: ScanResult,
  estimate: GroupEstimate,
  formatDistance: FormatDistance,
): PlaceListing {
  const { group, people } = estimate;
  const places = getSourcePlaces(scan, estimate).map((poi) => ({
    ...poi,
    name: poi.name || t('ideaDetail.places.noName'),
    detail: describePoi(poi),
    color: GROUP_COLORS[group],
  }));
  const sources = t('ideaDetail.places.sources', {
    count: places.length,
    distance: formatDistance(CATCHMENT_RADIUS_M),
  });
  const note = t(`ideaDetail.places.${group === 'families' ? 'residentsNote' : 'headcountNote'}`);
  return {
    title:
      people > 0
        ? t('ideaDetail.places.people', { people: formatEstimate(people) })
        : t('ideaDetail.places.noPeople'),
    summary: people > 0 ? `${sources} ${note}` : sources,
    radiusM: CATCHMENT_RADIUS_M,
    places,
  };
}
