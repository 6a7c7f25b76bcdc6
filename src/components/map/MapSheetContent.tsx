import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FlatListProps } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { useScreenContentStyle } from '@/components/ui/Screen';

export function MapSheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <BottomSheetScrollView contentContainerStyle={useScreenContentStyle()}>
      {children}
    </BottomSheetScrollView>
  );
}

type MapSheetListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'extraData'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
>;

/** A virtualised list with dividers between its rows. */
export function MapSheetList<Item>(props: MapSheetListProps<Item>): ReactElement {
  return (
    <BottomSheetFlatList
      ItemSeparatorComponent={Divider}
      windowSize={5}
      contentContainerStyle={{ ...useScreenContentStyle(), gap: 0 }}
      {...props}
    />
  );
}
