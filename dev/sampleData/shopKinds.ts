import type { components } from '../../src/http/schema';

interface ShopKind {
  /** `key=value`. */
  tag: string;
  /** The relative number of such shops on a street. */
  weight: number;
  /** The last words of a name. */
  suffix: string;
  hours: string;
}

const DAY = '10:00-21:00';
const EARLY = '06:30-21:30';
const LATE = '11:00-23:00';
const OFFICE = '09:00-18:00';

const defineKind = (tag: string, weight: number, suffix: string, hours = DAY): ShopKind => ({
  tag,
  weight,
  suffix,
  hours,
});

export const SHOP_KINDS: Record<components['schemas']['Category'], ShopKind> = {
  restaurant: defineKind('amenity=restaurant', 26, 'Kitchen', LATE),
  cafe: defineKind('amenity=cafe', 10, 'Café', '08:00-22:30'),
  tea_stall: defineKind('shop=tea', 3, 'Tea Stall', EARLY),
  fast_food: defineKind('amenity=fast_food', 14, 'Snacks', LATE),
  bar: defineKind('amenity=bar', 4, 'Bar', '12:00-01:00'),
  juice: defineKind('shop=beverages', 3, 'Juice Centre'),
  ice_cream: defineKind('amenity=ice_cream', 3, 'Ice Creams', LATE),
  bakery: defineKind('shop=bakery', 6, 'Bakery', EARLY),
  sweets: defineKind('shop=confectionery', 3, 'Sweets'),
  caterer: defineKind('craft=caterer', 1, 'Caterers'),
  grocery: defineKind('shop=convenience', 14, 'Provision Store', EARLY),
  supermarket: defineKind('shop=supermarket', 4, 'Supermarket', '08:00-22:00'),
  greengrocer: defineKind('shop=greengrocer', 4, 'Vegetables', EARLY),
  dairy: defineKind('shop=dairy', 3, 'Dairy', EARLY),
  butcher: defineKind('shop=butcher', 2, 'Meat Shop', '07:00-20:00'),
  flour_mill: defineKind('craft=grinding_mill', 1, 'Flour Mill'),
  liquor: defineKind('shop=alcohol', 2, 'Wines', '10:00-22:30'),
  clothes: defineKind('shop=clothes', 20, 'Garments'),
  footwear: defineKind('shop=shoes', 4, 'Footwear'),
  tailor: defineKind('shop=tailor', 3, 'Tailors'),
  jewellery: defineKind('shop=jewelry', 4, 'Jewellers'),
  hairdresser: defineKind('shop=hairdresser', 6, 'Hair Salon', '08:00-21:00'),
  beauty: defineKind('shop=beauty', 6, 'Beauty Parlour'),
  cosmetics: defineKind('shop=cosmetics', 2, 'Cosmetics'),
  pharmacy: defineKind('amenity=pharmacy', 8, 'Medicals', '08:00-23:00'),
  laboratory: defineKind('healthcare=laboratory', 2, 'Diagnostics', '07:00-20:00'),
  optician: defineKind('shop=optician', 3, 'Opticals'),
  gym: defineKind('leisure=fitness_centre', 3, 'Fitness', '05:30-22:00'),
  tuition: defineKind('amenity=prep_school', 2, 'Tutorials', '15:00-20:30'),
  preschool: defineKind('amenity=kindergarten', 2, 'Preschool', OFFICE),
  stationery: defineKind('shop=stationery', 3, 'Stationery'),
  copyshop: defineKind('shop=copyshop', 2, 'Xerox'),
  mobile_phone: defineKind('shop=mobile_phone', 4, 'Mobiles'),
  electronics: defineKind('shop=electronics', 4, 'Electronics'),
  hardware: defineKind('shop=hardware', 4, 'Hardware'),
  furniture: defineKind('shop=furniture', 3, 'Furniture'),
  gifts: defineKind('shop=gift', 2, 'Gifts'),
  florist: defineKind('shop=florist', 1, 'Flowers', EARLY),
  laundry: defineKind('shop=laundry', 2, 'Laundry'),
  courier: defineKind('office=courier', 1, 'Couriers', OFFICE),
  bicycle_repair: defineKind('shop=bicycle', 1, 'Cycle Works'),
  vehicle_repair: defineKind('shop=motorcycle_repair', 3, 'Garage'),
  other: defineKind('shop=travel_agency', 8, 'Travels', OFFICE),
};
