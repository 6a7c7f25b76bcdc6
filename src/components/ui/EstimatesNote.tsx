import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function EstimatesNote(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon={Footprints} message={t('common.estimatesNote')} />;
}
