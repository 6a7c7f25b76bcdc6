import partition from 'lodash/partition';
import round from 'lodash/round';

import { LIGHT_COLORS } from '@/constants/colors';
import { createProjection, type LatLng } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';
import { t } from '@/services/i18n';
import { formatDistance } from '@/utils/format';

import { type Html, html } from './html';
import type { PlanPage } from './types';

const SIZE = 216;
const CENTRE = SIZE / 2;
const RADIUS = 94;
const { ink, card, mapGround, mapLine, muted, stone, accent } = LIGHT_COLORS;

/** Draws `places` as one path of zero-length, round-capped segments. */
function renderDots(scan: ScanResult, places: LatLng[], color: string, diameter: number): Html {
  const { toOffset } = createProjection(scan);
  const scale = RADIUS / scan.radiusM;
  const path = places
    .map(toOffset)
    .map(({ x, y }) => `M${round(CENTRE + x * scale, 1)} ${round(CENTRE - y * scale, 1)}h.01`)
    .join('');
  return html`<path
    d="${path}"
    stroke="${color}"
    stroke-width="${diameter}"
    stroke-linecap="round"
  />`;
}

function renderLegendItem(label: string, color: string): Html {
  return html`<span><i style="background: ${color}"></i>${label}</span>`;
}

export function renderMap({ scan, idea, unitSystem }: PlanPage): Html {
  const [competitors, others] = partition(scan.competitors, { category: idea.category });
  return html`<section class="narrow">
    <svg class="map" width="${SIZE}" height="${SIZE}" font-size="9">
      <rect width="${SIZE}" height="${SIZE}" fill="${mapGround}" />
      <circle cx="${CENTRE}" cy="${CENTRE}" r="${RADIUS}" fill="${card}" stroke="${ink}" />
      <circle cx="${CENTRE}" cy="${CENTRE}" r="${RADIUS / 2}" fill="none" stroke="${mapLine}" />
      <path d="M${CENTRE} 0v${SIZE}M0 ${CENTRE}h${SIZE}" stroke="${mapLine}" />
      <g opacity="0.55">${renderDots(scan, others, stone, 2.4)}</g>
      ${renderDots(scan, competitors, card, 7.5)} ${renderDots(scan, competitors, accent, 6)}
      ${renderDots(scan, [scan], card, 16)} ${renderDots(scan, [scan], ink, 13)}
      ${renderDots(scan, [scan], card, 4)}
      <rect x="${CENTRE - 24}" y="6" width="48" height="16" rx="8" fill="${ink}" />
      <text x="${CENTRE}" y="17" text-anchor="middle" font-weight="700" fill="${card}">
        ${formatDistance(scan.radiusM, unitSystem)}
      </text>
      <path d="M${SIZE - 15} 8l4 9h-8z" fill="${muted}" />
      <text x="${SIZE - 15}" y="27" text-anchor="middle" fill="${muted}">
        ${t('pdf.market.north')}
      </text>
    </svg>
    <p class="legend note">
      ${renderLegendItem(t('pdf.market.legend.site'), ink)}
      ${renderLegendItem(t('pdf.market.competitors'), accent)}
      ${renderLegendItem(t('pdf.market.legend.others'), stone)}
    </p>
  </section>`;
}
