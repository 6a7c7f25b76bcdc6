import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openLink } from '@/utils/openLink';

const SOURCES = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'government', url: 'https://censusindia.gov.in' },
  { name: 'stateOutlines', url: 'https://www.npmjs.com/package/@svg-maps/india' },
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function DataSourcesCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="py-1">
      <DividedRows>
        {SOURCES.map(({ name, url }) => (
          <ListRow
            key={name}
            title={t(`settings.sources.${name}.title`)}
            subtitle={t(`settings.sources.${name}.detail`)}
            trailing={<Icon icon={ExternalLink} size={16} color="muted" />}
            onPress={() => openLink(url, t('settings.sources.openFailed'))}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
