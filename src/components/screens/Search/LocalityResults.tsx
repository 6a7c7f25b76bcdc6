import Building2 from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedRows } from '@/components/ui/DividedRows';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { STARTING_PIN } from '@/domain/scan/defaults';
import type { Locality } from '@/domain/scan/types';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocalities } from '@/hooks/useLocalities';
import { MAX_LOCALITY_QUERY_LENGTH } from '@/http/localities';
import { useScanStore } from '@/stores/useScanStore';

import { SearchMessage } from './SearchMessage';

const TYPING_DELAY_MS = 200;

interface LocalityResultsProps {
  query: string;
  onSelect: (locality: Locality) => void;
}

export function LocalityResults({ query, onSelect }: LocalityResultsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pin = useScanStore((state) => state.pin) ?? STARTING_PIN;
  const debouncedQuery = useDebouncedValue(query, TYPING_DELAY_MS);
  const {
    data = [],
    isError,
    isFetching,
    refetch,
  } = useLocalities(pin, debouncedQuery.slice(0, MAX_LOCALITY_QUERY_LENGTH));

  if (isOffline) return <SearchMessage icon={WifiOff} messageKey="offline" />;
  if (data.length === 0) {
    if (isFetching || debouncedQuery !== query) return <Skeleton />;
    if (!isError) return <SearchMessage icon={SearchX} messageKey="noMatch" />;
    return <SearchMessage icon={CircleAlert} messageKey="failed" onRetry={() => void refetch()} />;
  }
  return (
    <View>
      <DividedRows>
        {data.map((locality) => (
          <ListRow
            key={locality.id}
            leading={
              <IconTile
                icon={locality.kind === 'city' || locality.kind === 'town' ? Building2 : MapPin}
              />
            }
            title={locality.name}
            subtitle={`${t(`scan.search.kinds.${locality.kind}`)} · ${locality.parentName}`}
            onPress={() => onSelect(locality)}
          />
        ))}
      </DividedRows>
    </View>
  );
}
