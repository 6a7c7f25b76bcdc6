import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lamp from 'lucide-react-native/icons/lamp';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

import { type Sector, SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';
import type { Category } from '@/domain/scan/types';

import type { ColorName } from './colors';

interface SectorStyle {
  icon: LucideIcon;
  color: ColorName;
}

export const SECTOR_STYLES: Record<Sector, SectorStyle> = {
  food: { icon: Utensils, color: 'ochre' },
  dailyNeeds: { icon: ShoppingBasket, color: 'green' },
  fashion: { icon: Shirt, color: 'pink' },
  beauty: { icon: Scissors, color: 'violet' },
  health: { icon: HeartPulse, color: 'red' },
  learning: { icon: GraduationCap, color: 'blue' },
  home: { icon: Lamp, color: 'olive' },
  services: { icon: Wrench, color: 'teal' },
  other: { icon: Store, color: 'stone' },
};

export function getCategoryStyle(category: Category): SectorStyle {
  return SECTOR_STYLES[SECTOR_BY_CATEGORY[category]];
}
