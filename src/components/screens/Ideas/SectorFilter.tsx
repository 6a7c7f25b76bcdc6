import countBy from 'lodash/countBy';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SECTOR_STYLES } from '@/constants/sectorStyles';
import type { Idea } from '@/domain/ideas/types';
import { type Sector, SECTOR_BY_CATEGORY, SECTORS } from '@/domain/scan/sectors';
import { useScanStore } from '@/stores/useScanStore';

const OPTIONS = [null, ...SECTORS.filter((sector) => sector !== 'other')];

/** The header button and the sheet that filter `ideas` by sector. */
export function SectorFilter({ ideas }: { ideas: Idea[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedSector = useScanStore((state) => state.sector);
  const ideaCounts = countBy(ideas, ({ category }) => SECTOR_BY_CATEGORY[category]);

  const selectSector = (sector: Sector | null): void => {
    useScanStore.setState({ sector });
    setIsOpen(false);
  };

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('ideas.category.open')}
        isActive={selectedSector !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('ideas.category.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {OPTIONS.map((sector) => (
            <Pressable
              key={sector}
              role="radio"
              aria-checked={sector === selectedSector}
              onPress={() => selectSector(sector)}
              className="flex-row items-center gap-3 py-1.5 active:opacity-70"
            >
              <IconTile {...(sector ? SECTOR_STYLES[sector] : { icon: LayoutGrid })} />
              <Text variant="cardTitle" className="flex-1 font-semibold">
                {sector ? t(`sectors.${sector}`) : t('ideas.category.all')}
              </Text>
              <Text variant="label">{sector ? (ideaCounts[sector] ?? 0) : ideas.length}</Text>
              <Checkbox isRound isChecked={sector === selectedSector} />
            </Pressable>
          ))}
        </View>
      </Sheet>
    </>
  );
}
