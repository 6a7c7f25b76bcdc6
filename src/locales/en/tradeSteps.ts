import type { TradeStep } from '@/domain/checklist/steps';
import type { IdeaId } from '@/domain/ideas/catalogue';

export const tradeSteps = {
  tea_stall: {
    equipment: 'Get a cart or counter, gas stove, kettles, flasks and cups',
    supplies: 'Fix a daily milk supply, and buy tea, sugar and biscuits in bulk',
    launch: 'Offer nearby offices and shops a daily round of tea',
  },
  chaat_cart: {
    equipment: 'Get a cart with a glass cover, steel pots and a water can',
    supplies: 'Fix a daily supply of puris, potatoes, chutneys and clean water',
    launch: 'Open at the same hour each evening, and show that your water is clean',
  },
  momo_cart: {
    equipment: 'Get a cart, steamer, gas stove and an ice box',
    supplies: 'Decide whether to make momos or buy them in, and fix a supplier',
    launch: 'Offer a small trial plate when colleges and offices close',
  },
  tiffin_service: {
    equipment: 'Get large vessels, a second burner and leak-proof tiffins',
    supplies: 'Fix weekly prices for grain, oil and vegetables',
    launch: 'Offer a trial week at hostels, PGs and offices',
  },
  juice_shop: {
    equipment: 'Get a juicer, mixers, a fridge and a water purifier',
    supplies: 'Fix a fruit supplier, and buy ice from a licensed maker',
    launch: 'Keep a short seasonal menu, with one low-priced glass',
  },
  breakfast_eatery: {
    equipment: 'Get a wet grinder, griddle, steamer, commercial gas and tables',
    supplies: 'Fix daily milk and vegetables, and buy rice, dal and oil in bulk',
    launch: 'Be ready before the first commuters, with quick parcels',
  },
  cloud_kitchen: {
    equipment: 'Get a cooking range, exhaust, fridge, freezer and packing table',
    supplies: 'Fix suppliers for ingredients and spill-proof packaging',
    launch: 'List on delivery apps, pricing in their commission',
  },
  bakery: {
    equipment: 'Get an oven, mixer, trays and a chilled display counter',
    supplies: 'Fix suppliers for flour, butter, cream and cake boxes',
    launch: 'Take birthday orders on WhatsApp, with photos of your cakes',
  },
  takeaway: {
    equipment: 'Get a fryer, griddle, exhaust, freezer and counter',
    supplies: 'Fix suppliers for bread, vegetables, meat and packaging',
    launch: 'Open with a short menu and one value combo',
  },
  ice_cream_parlour: {
    equipment: 'Get a display freezer, a storage freezer and power backup',
    supplies: 'Compare distributors, and ask whether they lend freezers',
    launch: 'Open before summer, and stay open after dinner',
  },
  sweet_shop: {
    equipment: 'Get burners, kadhais, trays and glass display counters',
    supplies: 'Fix suppliers for milk, khoya, ghee, sugar and boxes',
    launch: 'Hand out samples, and book festival orders early',
  },
  cafe: {
    equipment: 'Get a coffee machine, grinder, fridge, seating and Wi-Fi',
    supplies: 'Taste and fix a coffee roaster, a dairy and a baker',
    launch: 'Run a trial week with friends before the real opening',
  },
  restaurant: {
    equipment: 'Fit the kitchen, exhaust, cold storage, washroom and seating',
    supplies: 'Fix suppliers for groceries, vegetables, meat and gas',
    launch: 'Cost every dish, then run a trial week on a short menu',
  },
  vegetable_cart: {
    equipment: 'Get a cart, crates, a stamped scale and a shade',
    supplies: 'Visit the mandi at dawn, and start with one day’s stock',
    launch: 'Take home orders on WhatsApp, and sell off stock by night',
  },
  flour_mill: {
    equipment: 'Get a mill, motor, sieves and a scale, and check the power load',
    supplies: 'Find a stone dresser, and a grain dealer if you will sell flour',
    launch: 'Offer pickup and delivery to nearby homes',
  },
  meat_shop: {
    equipment: 'Get a cutting block, chiller, scale and washable walls',
    supplies: 'Fix a licensed supplier and a daily waste pickup',
    launch: 'Take Sunday orders in advance, and deliver nearby',
  },
  kirana: {
    equipment: 'Get racks, a counter, a scale and a fridge',
    supplies: 'Meet distributors, and stock fast-selling items first',
    launch: 'Offer home delivery, and set a limit on credit',
  },
  dairy_booth: {
    equipment: 'Get a chiller, a deep freezer and power backup',
    supplies: 'Sign up with a dairy for early-morning delivery',
    launch: 'Sign up nearby homes for daily milk',
  },
  mini_supermarket: {
    equipment: 'Get shelves, chillers, trolleys, barcode billing and cameras',
    supplies: 'Agree credit and returns with your distributors',
    launch: 'Drop an opening-offer leaflet in nearby apartments',
  },
  tailor: {
    equipment: 'Get a sewing machine, an overlock, an iron and a cutting table',
    supplies: 'Stock thread, lining, zips and buttons',
    launch: 'Offer alterations to nearby garment shops',
  },
  barber: {
    equipment: 'Get chairs, mirrors, clippers and a steriliser',
    supplies: 'Stock blades, towels, creams and hair colour',
    launch: 'Display a rate card, and open early on Sundays',
  },
  beauty_parlour: {
    equipment: 'Get a chair, facial bed, steamer, mirrors and curtains',
    supplies: 'Buy wax, creams and colours from authorised dealers',
    launch: 'Offer a first-visit package, and take bridal bookings',
  },
  cosmetics_shop: {
    equipment: 'Get glass counters, wall shelves, mirrors and bright lights',
    supplies: 'Buy from authorised distributors, and check expiry dates',
    launch: 'Stock up before the wedding and festival seasons',
  },
  footwear_shop: {
    equipment: 'Get wall racks, trial benches, mirrors and a stock loft',
    supplies: 'Buy more of the common sizes, and agree exchanges',
    launch: 'Stock school shoes and rain footwear before their seasons',
  },
  garment_shop: {
    equipment: 'Get racks, mannequins, a trial room and good lighting',
    supplies: 'Choose one kind of customer, and buy small lots first',
    launch: 'Open a few weeks before a festival',
  },
  unisex_salon: {
    equipment: 'Get styling chairs, wash stations, dryers and air conditioning',
    supplies: 'Agree prices and training with a product distributor',
    launch: 'Take bookings on WhatsApp, and offer a first-visit price',
  },
  tuition_centre: {
    equipment: 'Get benches, a whiteboard, fans and lights',
    supplies: 'Collect the textbooks and past papers of nearby schools',
    launch: 'Hold a free demo class before the school term starts',
  },
  print_shop: {
    equipment: 'Get a copier, computer, colour printer, laminator and UPS',
    supplies: 'Fix paper and toner suppliers, and a service contract',
    launch: 'Take print orders on WhatsApp, and help with online forms',
  },
  stationery_shop: {
    equipment: 'Get racks, a glass counter and dry storage',
    supplies: 'Collect nearby schools’ lists before you buy stock',
    launch: 'Open before the school year starts',
  },
  sample_collection: {
    equipment: 'Get a collection chair, centrifuge, fridge and cold boxes',
    supplies: 'Sign with an accredited lab for kits and daily pickup',
    launch: 'Offer early-morning home collection',
  },
  pharmacy: {
    equipment: 'Get racks, a medicine fridge and billing that tracks expiry',
    supplies: 'Buy from licensed stockists, and agree expiry returns',
    launch: 'Stock what nearby doctors prescribe, and deliver refills',
  },
  optician: {
    equipment: 'Get an eye-testing unit, a lensometer and frame displays',
    supplies: 'Fix a lens lab and two or three frame suppliers',
    launch: 'Hold a free eye check with a qualified optometrist',
  },
  preschool: {
    equipment: 'Get child-safe furniture, play equipment, gates and cameras',
    supplies: 'Choose a curriculum, and buy books and activity kits',
    launch: 'Hold an open day for parents before admissions begin',
  },
  gym: {
    equipment: 'Get machines, weights, rubber flooring and changing rooms',
    supplies: 'Agree a maintenance contract with the equipment dealer',
    launch: 'Sell founding memberships before you open',
  },
  diagnostic_lab: {
    equipment: 'Get analysers, a centrifuge, a microscope and power backup',
    supplies: 'Compare reagent contracts, and appoint a pathologist',
    launch: 'Send reports by phone, and offer home collection',
  },
  flower_stall: {
    equipment: 'Get a stand, buckets, baskets and a shade',
    supplies: 'Buy at the flower market at dawn, a day’s stock at a time',
    launch: 'Sign up homes and shops for daily puja flowers',
  },
  ironing_stall: {
    equipment: 'Get a heavy iron, a table, a shade and covers',
    supplies: 'Fix a supply of coal, gas or power',
    launch: 'Ask nearby apartments for permission to pick up and deliver',
  },
  cycle_repair: {
    equipment: 'Get an air compressor, tyre levers, spanners and a stand',
    supplies: 'Stock patches, tubes, valves and brake parts',
    launch: 'Paint your phone number large, for roadside calls',
  },
  mobile_repair: {
    equipment: 'Get a soldering station, a microscope and a tool kit',
    supplies: 'Find a dependable dealer for screens, batteries and covers',
    launch: 'Display repair prices, and give a written warranty',
  },
  courier_counter: {
    equipment: 'Get a scale, a computer, a label printer and shelves',
    supplies: 'Compare courier companies’ rates, and buy packing material',
    launch: 'Offer daily pickup to nearby offices and online sellers',
  },
  two_wheeler_garage: {
    equipment: 'Get a ramp, an air compressor and a full tool kit',
    supplies: 'Fix dealers for spares and oil, and a buyer for used oil',
    launch: 'Offer a fixed-price service, and remind customers when it is due',
  },
  gift_shop: {
    equipment: 'Get glass shelves, display lights and a wrapping counter',
    supplies: 'Buy small lots across a wide range of prices',
    launch: 'Offer free wrapping, and plan stock by the festival calendar',
  },
  hardware_shop: {
    equipment: 'Get heavy racks, bins, a scale and storage space',
    supplies: 'Apply for paint and fittings dealerships',
    launch: 'Meet local plumbers, painters and contractors',
  },
  mobile_store: {
    equipment: 'Get lockable counters, cameras and stock insurance',
    supplies: 'Sign with authorised distributors, and agree price protection',
    launch: 'Tie up with a lender to offer instalments',
  },
  laundry: {
    equipment: 'Get washers, dryers, a steam press and a water softener',
    supplies: 'Fix suppliers for detergents, tags and covers',
    launch: 'Offer pickup and monthly plans to apartments and PGs',
  },
} as const satisfies Record<IdeaId, Record<TradeStep, string>>;
