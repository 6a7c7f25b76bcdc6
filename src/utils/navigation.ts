import { router } from 'expo-router';

import type { CustomerGroup } from '@/domain/ideas/catalogue';

/** Goes back, or to the Scan tab when a deep link opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type IdeaPage = 'places' | 'money' | 'checklist' | 'spots' | 'floor-plan';

export function getReportPath(scanId: string): string {
  return `/scan/${scanId}`;
}

export function getIdeasPath(scanId: string): string {
  return `${getReportPath(scanId)}/ideas`;
}

export function getIdeaPath(scanId: string, ideaId: string, page?: IdeaPage): string {
  return `${getIdeasPath(scanId)}/${ideaId}${page ? `/${page}` : ''}`;
}

export type PlaceFilter = CustomerGroup | 'competitors';

export function getIdeaPlacesPath(scanId: string, ideaId: string, filter: PlaceFilter): string {
  return `${getIdeaPath(scanId, ideaId, 'places')}?filter=${filter}`;
}

export function getBrandPath(scanId: string, brandId: string): string {
  return `/franchise/${scanId}/${brandId}`;
}
