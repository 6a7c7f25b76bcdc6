export const report = {
  within: 'within {{radius}}',
  mapLabel: 'Map of the scanned area',
  viewsLabel: 'Report view',
  views: { competitors: 'Competitors', people: 'People', heatmap: 'Heatmap' },
  seeIdeas: 'See ranked ideas',
  scanAgain: 'Scan again',
  stored: 'Stored scan from {{date}}, read-only.',
  regionNotLoaded: {
    title: 'No shop data for this region yet',
    message: 'Mauka has not loaded its map, so only the population is known.',
  },
  shopCount_one: '{{count, grouped}} shop',
  shopCount_other: '{{count, grouped}} shops',
  competitors: {
    noneMapped: 'No shops on the map',
    residents: 'About {{population}} people live within {{radius}}',
    noRatings: 'No ratings',
    rating: '{{rating}} ★',
    averageRating: '{{rating}} ★ average',
    allSectors: 'All sectors',
    category: 'Category',
    allCategories: 'All',

    unnamed: 'Unnamed {{noun}}',
    shop: 'shop',
    hoursUnknown: 'Hours not known',
    branded: 'Chain brand',
    mappingTitle: 'How complete is this?',
    mapping: {
      good: {
        label: 'Well mapped',
        explanation:
          'The map has many shops for the number of people here. Carts, stalls and new shops are often missing, so walk the street too.',
      },
      partial: {
        label: 'Partly mapped',
        explanation:
          'The map has fewer shops than this many people usually support. Expect more competitors than you see here.',
      },
      thin: {
        label: 'Thinly mapped',
        explanation:
          'Most shops here are probably not on the map. A trade missing from this list may still have several competitors.',
      },
      few: {
        label: 'Barely mapped',
        explanation:
          'An empty map does not mean an empty market. Walk the streets around the pin and count the shops yourself.',
      },
    },
  },
  people: {
    title: 'People living within {{radius}}',
    range: 'Likely {{min}} to {{max}}',
    density: '{{density}} per km²',
    densityPerSquareMile: '{{density}} per sq mi',
    modelled: 'Modelled estimate',
    ageMix: 'Age mix',
    ageBand: 'Age {{band}}: {{share}}',
    ageBasis: 'Typical for the state, not counted here.',
    places: {
      college_one: 'College',
      college_other: 'Colleges',
      office_one: 'Office',
      office_other: 'Offices',
      apartment_one: 'Apartment',
      apartment_other: 'Apartments',
      school_one: 'School',
      school_other: 'Schools',
      hospital_one: 'Hospital or clinic',
      hospital_other: 'Hospitals and clinics',
      transit_one: 'Stop or station',
      transit_other: 'Stops and stations',
    },
    unknown: '–',
    populationSource:
      'The population is a modelled estimate, not a head count. Source: {{source}}.',
    placesSource: 'Places come from OpenStreetMap, {{month}}, and many are not mapped.',
  },
  heatmap: {
    title: 'Busiest zones',
    quiet: 'Quiet',
    busy: 'Busy',
    zone: 'Zone {{rank}}',
    markerLabel: 'Zone {{rank}} on the map',
    poiCount_one: '{{count, grouped}} other place',
    poiCount_other: '{{count, grouped}} other places',
    noZones:
      'Too few places are mapped here to pick out a busy zone. Ask around for the main market road, and scan there.',
    basis:
      'Activity is worked out from mapped shops, offices, colleges, hospitals and stops, not from counted footfall. Each zone’s counts are within {{radius}} of its marker.',
  },
} as const;
