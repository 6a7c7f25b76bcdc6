import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/stores/useToastStore';

const SOURCES = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'government', url: 'https://censusindia.gov.in' },
  { name: 'stateOutlines', url: 'https://www.npmjs.com/package/@svg-maps/india' },
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function DataSourcesCard(): ReactElement {
  const { t } = useTranslation();
  const openLink = (url: string): void => {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'error', message: t('settings.sources.openFailed') }),
    );
  };
  return (
    <Card className="py-1">
      {SOURCES.map(({ name, url }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <ListRow
            title={t(`settings.sources.${name}.title`)}
            subtitle={t(`settings.sources.${name}.detail`)}
            trailing={<Icon icon={ExternalLink} size={16} color="muted" />}
            onPress={() => openLink(url)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
