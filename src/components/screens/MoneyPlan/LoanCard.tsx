import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LoanFit, LoanMatch } from '@/domain/loans/matchLoans';
import type { LoanScheme } from '@/domain/loans/tables';
import { describeBand, describeStatus, formatSite } from '@/utils/describeLoan';
import { openLink } from '@/utils/openLink';

const FIT_TONES: Record<LoanFit, BadgeTone> = {
  possible: 'success',
  restricted: 'warning',
  unlikely: 'neutral',
};

function SiteLink({ scheme }: { scheme: LoanScheme }): ReactElement {
  const { t } = useTranslation();
  const site = formatSite(scheme);

  return (
    <Pressable
      role="link"
      aria-label={t('loans.officialSite', { site })}
      onPress={() => openLink(scheme.officialSite, t('loans.siteFailed', { site }))}
      className="-mb-3 min-h-11 flex-row items-center justify-between gap-3 border-t border-line active:opacity-70"
    >
      <Text variant="label" className="shrink text-ink">
        {site}
      </Text>
      <Icon icon={ExternalLink} size={15} color="muted" />
    </Pressable>
  );
}

export function LoanCard({ match }: { match: LoanMatch }): ReactElement {
  const { t } = useTranslation();
  const { scheme, fit, caveats } = match;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {scheme.name}
          </Text>
          <Text variant="caption">{describeBand(scheme)}</Text>
        </View>
        <Badge label={t(`loans.fits.${fit}`)} tone={FIT_TONES[fit]} />
      </View>
      {caveats.length > 0 && <Text variant="strong">{t(`loans.caveats.${caveats[0]}`)}</Text>}
      <Text>{scheme.support}</Text>
      <View className="gap-1 rounded-xl bg-soft p-3">
        <Text variant="label" className="text-ink">
          {t('loans.eligibility')}
        </Text>
        {scheme.eligibility.map((rule) => (
          <View key={rule} className="flex-row gap-2">
            <View className="mt-[7px] h-1 w-1 rounded-full bg-muted" />
            <Text variant="caption" className="flex-1 text-body">
              {rule}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" className={scheme.status === 'open' ? undefined : 'text-warning'}>
        {describeStatus(scheme)}. {scheme.statusNote}
      </Text>
      <SiteLink scheme={scheme} />
    </Card>
  );
}
