import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** Replaces scores and ranks where no idea has real demand. */
export function NoDemandNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('ideas.noDemand.title')}
      message={t('ideas.noDemand.message')}
    />
  );
}
