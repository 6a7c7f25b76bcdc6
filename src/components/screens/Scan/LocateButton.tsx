import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SHADOWS } from '@/constants/shadows';

interface LocateButtonProps {
  isLocating: boolean;
  onPress: () => void;
}

export function LocateButton({ isLocating, onPress }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-full" style={SHADOWS.control}>
      <Button
        label={t(isLocating ? 'scan.locating' : 'scan.useMyLocation')}
        icon={LocateFixed}
        variant="secondary"
        isCompact
        isBusy={isLocating}
        onPress={onPress}
        className="rounded-full px-3.5"
      />
    </View>
  );
}
