import type { LucideIcon } from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { BadgeTone } from '@/components/ui/Badge';
import type { ColorName } from '@/constants/colors';
import type { Verdict } from '@/domain/franchise/territory';

export const VERDICT_STYLES: Record<
  Verdict,
  { icon: LucideIcon; tone: BadgeTone; color?: ColorName }
> = {
  free: { icon: CircleCheck, tone: 'success', color: 'success' },
  overlaps: { icon: Blend, tone: 'danger', color: 'danger' },
  unknownRadius: { icon: CircleDashed, tone: 'neutral' },
  noMapData: { icon: MapPinOff, tone: 'warning', color: 'warning' },
};
