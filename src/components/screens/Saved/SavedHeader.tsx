import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Text } from '@/components/ui/Text';
import { MIN_COMPARED_LOCATIONS } from '@/domain/compare/comparison';
import { MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';

import type { Selection } from './useSelection';

interface SavedHeaderProps {
  savedCount: number;
  selection: Selection;
}

export function SavedHeader({ savedCount, selection }: SavedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isSelecting = selection.scanIds !== null;
  return (
    <View className="gap-1 px-4 pb-2 pt-5">
      <PageTitle text={t('saved.title')} accent={t('saved.titleAccent')} />
      {savedCount > 0 && (
        <View className="min-h-11 flex-row items-center gap-3">
          <Text className="flex-1 text-muted">
            {isSelecting
              ? t('saved.selection.hint')
              : t('saved.count', { count: savedCount, limit: MAX_SAVED_LOCATIONS })}
          </Text>
          {savedCount >= MIN_COMPARED_LOCATIONS && (
            <Button
              isCompact
              variant="secondary"
              className="rounded-full px-4"
              icon={isSelecting ? undefined : Columns3}
              label={t(isSelecting ? 'common.cancel' : 'saved.selection.start')}
              onPress={isSelecting ? selection.cancel : selection.start}
            />
          )}
        </View>
      )}
    </View>
  );
}
