import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import type { LatLng } from '@/domain/geo/distance';
import { parseCoordinates } from '@/domain/geo/parseCoordinates';
import { useScanStore } from '@/stores/useScanStore';
import { formatCoordinates } from '@/utils/formatCoordinates';
import { goBack } from '@/utils/navigation';

import { LocalityResults } from './LocalityResults';
import { SearchMessage } from './SearchMessage';

function selectPosition({ lat, lng }: LatLng): void {
  useScanStore.setState({ pin: { lat, lng } });
  goBack();
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();
  const parsed = parseCoordinates(query);

  function renderResults(): ReactElement {
    if (query === '') return <SearchMessage icon={MapPinned} messageKey="hint" />;
    switch (parsed.status) {
      case 'text':
        return <LocalityResults query={query} onSelect={selectPosition} />;
      case 'invalid':
        return <SearchMessage icon={LocateOff} messageKey="invalid" />;
      case 'linkWithoutCoordinates':
        return <SearchMessage icon={Link2Off} messageKey="linkWithoutCoordinates" />;
      case 'valid':
        return (
          <ListRow
            leading={<IconTile icon={LocateFixed} />}
            title={formatCoordinates(parsed.position)}
            subtitle={t('scan.search.coordinates')}
            onPress={() => selectPosition(parsed.position)}
          />
        );
    }
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-2 py-3 pl-3.5 pr-4">
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
        <View className="flex-1">
          <SearchField
            autoFocus
            placeholder={t('scan.search.placeholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => parsed.status === 'valid' && selectPosition(parsed.position)}
          />
        </View>
      </View>
      <ScreenScrollView>{renderResults()}</ScreenScrollView>
    </Screen>
  );
}
