import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { Confidence } from '@/domain/ideas/types';

const TONES: Record<Confidence, BadgeTone> = { low: 'danger', medium: 'warning', high: 'success' };

export function ConfidenceBadge({ confidence }: { confidence: Confidence }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`ideas.confidence.${confidence}`)} tone={TONES[confidence]} />;
}
