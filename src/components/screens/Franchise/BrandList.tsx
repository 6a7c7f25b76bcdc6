import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { ScreenScrollView, useScreenContentStyle } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSectionHeading } from '@/components/ui/SectionHeading';
import type { RankedBrand } from '@/domain/franchise/rankBrands';
import { searchBrands } from '@/domain/franchise/searchBrands';
import type { ScanResult } from '@/domain/scan/types';
import { useRankedBrands } from '@/hooks/useRankedBrands';
import { useTabBarInset } from '@/hooks/useTabBarInset';

import { BrandCard } from './BrandCard';
import { PendingState } from './PendingState';
import { RankingNotices } from './RankingNotices';

const CARDS_PER_SCREEN = 4;

interface SearchableListProps {
  scan: ScanResult;
  brands: RankedBrand[];
  hasMapData: boolean;
}

function SearchableList({ scan, brands, hasMapData }: SearchableListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const contentStyle = useScreenContentStyle(useTabBarInset());
  const matches = useMemo(
    () => searchBrands(brands, query, ({ idea }) => (idea ? t(`ideaNames.${idea.id}`) : '')),
    [brands, query, t],
  );
  const firstClosedBrand = query.trim()
    ? undefined
    : brands.find(({ brand }) => !brand.individualsAllowed);
  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          placeholder={t('franchise.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        // A new search starts at the top of its results.
        key={query}
        data={matches}
        keyExtractor={({ brand }) => brand.id}
        renderItem={({ item }) => (
          <>
            {item === firstClosedBrand && (
              <ListSectionHeading
                title={t('franchise.closed.heading')}
                note={t('franchise.closed.note')}
              />
            )}
            <BrandCard scanId={scan.id} rankedBrand={item} hasMapData={hasMapData} />
          </>
        )}
        initialNumToRender={CARDS_PER_SCREEN}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={{ gap: 12 }}
        ListHeaderComponent={<RankingNotices scan={scan} brands={brands} hasMapData={hasMapData} />}
        ListFooterComponent={matches.length > 0 ? <EstimatesNote /> : undefined}
        ListEmptyComponent={
          <View>
            <EmptyState
              icon={SearchX}
              title={t('franchise.search.noMatch.title')}
              message={t('franchise.search.noMatch.message', { count: brands.length })}
            />
          </View>
        }
      />
    </>
  );
}

export function BrandList({ scan }: { scan: ScanResult }): ReactElement {
  const ranking = useRankedBrands(scan);
  const tabBarInset = useTabBarInset();
  if (ranking.status !== 'ready') {
    return (
      <ScreenScrollView bottomInset={tabBarInset}>
        <PendingState ranking={ranking} />
      </ScreenScrollView>
    );
  }
  return (
    <SearchableList
      scan={scan}
      brands={ranking.brands}
      hasMapData={ranking.sweep.mapDataDate !== null}
    />
  );
}
