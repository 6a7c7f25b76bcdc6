import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brush from 'lucide-react-native/icons/brush';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Glasses from 'lucide-react-native/icons/glasses';
import Hammer from 'lucide-react-native/icons/hammer';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Microscope from 'lucide-react-native/icons/microscope';
import Milk from 'lucide-react-native/icons/milk';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Package from 'lucide-react-native/icons/package';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Pill from 'lucide-react-native/icons/pill';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Printer from 'lucide-react-native/icons/printer';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Spool from 'lucide-react-native/icons/spool';
import SprayCan from 'lucide-react-native/icons/spray-can';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TestTube from 'lucide-react-native/icons/test-tube';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wheat from 'lucide-react-native/icons/wheat';

import type { IdeaId } from '@/domain/ideas/catalogue';

export const IDEA_ICONS: Record<IdeaId, LucideIcon> = {
  tea_stall: Coffee,
  chaat_cart: Popcorn,
  momo_cart: Soup,
  tiffin_service: CookingPot,
  juice_shop: CupSoda,
  breakfast_eatery: EggFried,
  cloud_kitchen: ChefHat,
  bakery: CakeSlice,
  takeaway: Sandwich,
  ice_cream_parlour: IceCreamCone,
  sweet_shop: Candy,
  cafe: Croissant,
  restaurant: UtensilsCrossed,
  vegetable_cart: Carrot,
  flour_mill: Wheat,
  meat_shop: Drumstick,
  kirana: ShoppingBasket,
  dairy_booth: Milk,
  mini_supermarket: ShoppingCart,
  tailor: Spool,
  barber: Scissors,
  beauty_parlour: Sparkles,
  cosmetics_shop: Brush,
  footwear_shop: Footprints,
  garment_shop: Shirt,
  unisex_salon: SprayCan,
  tuition_centre: BookOpen,
  print_shop: Printer,
  stationery_shop: PencilRuler,
  sample_collection: TestTube,
  pharmacy: Pill,
  optician: Glasses,
  preschool: Blocks,
  gym: Dumbbell,
  diagnostic_lab: Microscope,
  flower_stall: Flower2,
  ironing_stall: Shirt,
  cycle_repair: Bike,
  mobile_repair: Smartphone,
  courier_counter: Package,
  two_wheeler_garage: Motorbike,
  gift_shop: Gift,
  hardware_shop: Hammer,
  mobile_store: TabletSmartphone,
  laundry: WashingMachine,
};
