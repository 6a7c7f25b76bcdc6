import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { RequestFailure } from '@/http/client';
import type { scan } from '@/locales/en/scan';

function getFailureKey(failure: RequestFailure): keyof typeof scan.failure {
  if (failure.kind !== 'rejected') return failure.kind;
  if (failure.code === 'outside_india') return 'outsideIndia';
  return failure.code === 'rate_limited' ? 'rateLimited' : 'rejected';
}

interface ScanFailureNoticeProps {
  failure: RequestFailure;
  onRetry: () => void;
}

export function ScanFailureNotice({ failure, onRetry }: ScanFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const key = getFailureKey(failure);
  return (
    <Notice
      tone="danger"
      title={t(`scan.failure.${key}.title`)}
      message={t(`scan.failure.${key}.message`)}
      action={failure.isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
