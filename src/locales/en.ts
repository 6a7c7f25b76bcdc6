import { categories, poiTypes, sectors } from './en/categories';
import { checklist } from './en/checklist';
import { common } from './en/common';
import { compare } from './en/compare';
import { floorPlan } from './en/floorPlan';
import { franchise } from './en/franchise';
import { ideaDetail } from './en/ideaDetail';
import { ideaNames } from './en/ideaNames';
import { ideas } from './en/ideas';
import { loans } from './en/loans';
import { map } from './en/map';
import { money } from './en/money';
import { paywall } from './en/paywall';
import { pdf } from './en/pdf';
import { reasons } from './en/reasons';
import { report } from './en/report';
import { saved } from './en/saved';
import { scan } from './en/scan';
import { settings } from './en/settings';
import { spots } from './en/spots';
import { storage } from './en/storage';
import { units } from './en/units';

/** All text that users see, one module per feature. */
export const en = {
  categories,
  checklist,
  common,
  compare,
  floorPlan,
  franchise,
  ideaDetail,
  ideaNames,
  ideas,
  loans,
  map,
  money,
  paywall,
  pdf,
  poiTypes,
  reasons,
  report,
  saved,
  scan,
  sectors,
  settings,
  spots,
  storage,
  units,
} as const;
