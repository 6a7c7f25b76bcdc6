import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/shadows';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useSettingsStore } from '@/stores/useSettingsStore';

import { getScale } from './scale';
import type { MapPadding } from './types';

/** The space that each control takes, measured from its bottom corner of the padded view. */
export const CONTROL_SIZES = {
  legend: { width: 124, height: 52 },
  zoom: { width: 60, height: 104 },
  accessory: { width: 190, height: 54 },
};

const ZOOM_STEP = 2;
const CAPTION_CLASSES = 'text-[11px] leading-[15px] text-muted';

function ScaleBar({ metresPerPoint }: { metresPerPoint: number }): ReactElement {
  const formatDistance = useFormatDistance();
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  const { lengthM, width } = getScale(metresPerPoint, unitSystem);
  return (
    <View aria-hidden>
      <Text allowFontScaling={false} className={`font-medium ${CAPTION_CLASSES}`}>
        {formatDistance(lengthM)}
      </Text>
      <View className="mb-1 mt-px h-[1.5px] rounded-full bg-muted" style={{ width }} />
    </View>
  );
}

interface ZoomButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ZoomButton({ icon, label, onPress }: ZoomButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon icon={icon} size={17} />
    </Pressable>
  );
}

interface MapControlsProps {
  padding: MapPadding;
  /** Null until the camera is known. */
  metresPerPoint: number | null;
  /** Receives a magnification factor. Without it there are no zoom buttons. */
  onZoom?: (factor: number) => void;
  accessory?: ReactNode;
}

/** The scale, the data credit and the buttons along the bottom of the padded view. */
export function MapControls({
  padding,
  metresPerPoint,
  onZoom,
  accessory,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0" style={padding}>
      <View pointerEvents="none" className="absolute bottom-1.5 left-3 px-1 py-0.5">
        <View className="absolute inset-0 rounded-md bg-mapGround opacity-80" />
        {metresPerPoint !== null && <ScaleBar metresPerPoint={metresPerPoint} />}
        <Text allowFontScaling={false} className={CAPTION_CLASSES}>
          {t('map.credit')}
        </Text>
      </View>
      <View pointerEvents="box-none" className="absolute bottom-3 right-3 items-end gap-2.5">
        {onZoom && (
          <View className="rounded-full border border-line bg-card" style={SHADOWS.control}>
            <ZoomButton icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
            <Divider />
            <ZoomButton
              icon={Minus}
              label={t('map.zoomOut')}
              onPress={() => onZoom(1 / ZOOM_STEP)}
            />
          </View>
        )}
        {accessory}
      </View>
    </View>
  );
}
