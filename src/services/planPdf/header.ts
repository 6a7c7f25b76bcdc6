import { getPlanWarning } from '@/domain/money/confidence';
import { t } from '@/services/i18n';
import { formatDate, formatDistance } from '@/utils/format';

import { type Html, html } from './html';
import type { PlanPage } from './types';

const COORDINATE_DECIMAL_COUNT = 4;

function renderWarning(title: string, message: string): Html {
  return html`<p class="warning one-line"><b>${title}.</b> ${message}</p>`;
}

export function renderHeader({ scan, idea, savedLabel, unitSystem, preparedAt }: PlanPage): Html {
  const warning = getPlanWarning(idea);
  const hasOwnName = savedLabel !== null && !scan.address.startsWith(savedLabel);
  const position = t('pdf.position', {
    latitude: scan.lat.toFixed(COORDINATE_DECIMAL_COUNT),
    longitude: scan.lng.toFixed(COORDINATE_DECIMAL_COUNT),
    date: formatDate(scan.scannedAt),
    radius: formatDistance(scan.radiusM, unitSystem),
  });
  return html`<header>
    <div class="row">
      <span class="overline">${t('pdf.overline')} · ${formatDate(preparedAt)}</span>
      <span class="brand">${t('pdf.brand')}</span>
    </div>
    <h1>${t(`ideaNames.${idea.id}`)}</h1>
    <p class="location two-lines">${hasOwnName ? savedLabel : scan.address}</p>
    <p class="one-line">${hasOwnName && `${scan.address} · `}${position}</p>
    ${
      scan.dataSources.isSample &&
      renderWarning(t('map.sampleData.title'), t('map.sampleData.message'))
    }
    ${
      warning &&
      renderWarning(t(`money.warnings.${warning}.title`), t(`money.warnings.${warning}.message`))
    }
  </header>`;
}
