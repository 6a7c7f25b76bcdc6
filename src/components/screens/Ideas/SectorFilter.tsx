import countBy from 'lodash/countBy';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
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
            <RadioRow
              key={sector}
              leading={<IconTile {...(sector ? SECTOR_STYLES[sector] : { icon: LayoutGrid })} />}
              label={sector ? t(`sectors.${sector}`) : t('ideas.category.all')}
              count={sector ? (ideaCounts[sector] ?? 0) : ideas.length}
              isSelected={sector === selectedSector}
              onPress={() => selectSector(sector)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
