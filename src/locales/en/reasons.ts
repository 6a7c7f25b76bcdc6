/** The clauses of an idea's reason. Each starts in lower case, since it may come second. */
export const reasons = {
  places: {
    college_one: 'college',
    college_other: 'colleges',
    school_one: 'school',
    school_other: 'schools',
    office_one: 'office',
    office_other: 'offices',
    hospital_one: 'hospital',
    hospital_other: 'hospitals',
    clinic_one: 'clinic',
    clinic_other: 'clinics',
    apartment_one: 'apartment block',
    apartment_other: 'apartment blocks',
    station_one: 'station',
    station_other: 'stations',
    busStop_one: 'bus stop',
    busStop_other: 'bus stops',
    market_one: 'market',
    market_other: 'markets',
    mall_one: 'mall',
    mall_other: 'malls',
  },
  groups: {
    students: 'students',
    officeWorkers: 'office workers',
    families: 'residents',
    commuters: 'commuters',
  },
  counted: '{{count, grouped}} {{noun}}',
  pair: '{{first}} and {{second}}',
  demand: {
    places: {
      high: '{{places}} are a short walk away',
      usual: '{{places}} nearby bring average demand',
    },
    neighbours: {
      high: '{{places}} nearby bring its kind of customer',
      usual: 'demand is average, helped by {{places}} nearby',
    },
    landmark: {
      high: '{{name}} brings about {{people, grouped}} people a day',
      usual: 'demand is average, with about {{people, grouped}} people a day at {{name}}',
    },
    crowd: {
      high: 'about {{people, grouped}} people a day come to {{places}} close by',
      usual:
        'demand is average, with about {{people, grouped}} people a day at {{places}} close by',
    },
    residents: {
      high: 'about {{people, grouped}} people live a short walk away',
      usual: 'about {{people, grouped}} residents nearby give average demand',
      low: 'demand is below average for the {{people, grouped}} or so residents nearby',
    },
    spending: {
      high: 'about {{people, grouped}} high-spending residents live close by',
      usual: 'high local spending helps among the {{people, grouped}} or so residents',
    },
    poorNeighbours_one: 'the 1 shop nearby is not one of its usual neighbours',
    poorNeighbours_other:
      'few of its usual neighbours are among the {{count, grouped}} shops nearby',
    shortfall: 'demand is below average, with about {{people, grouped}} {{group}} nearby',
    severeShortfall: 'demand is thin, with only about {{people, grouped}} {{group}} nearby',
    noGroup: 'demand is below average, with no {{group}} on the map nearby',
  },
  gap: {
    high_zero: 'no {{noun}} are mapped where {{expected, grouped}} would be usual',
    high_one: 'only 1 {{noun}} is mapped where {{expected, grouped}} would be usual',
    high_other:
      'only {{count, grouped}} {{noun}} are mapped where {{expected, grouped}} would be usual',
    usual_one: '1 {{noun}} is mapped, about the usual number',
    usual_other: '{{count, grouped}} {{noun}} are mapped, about the usual number',
    low_one: '1 {{noun}} already trades here, more than usual',
    low_other: '{{count, grouped}} {{noun}} already trade here, more than usual',
  },
  weakness: {
    high_one: 'the 1 rated rival gets only {{rating}} stars',
    high_other: '{{count}} rated rivals average only {{rating}} stars',
    usual_one: 'the 1 rated rival gets a middling {{rating}} stars',
    usual_other: '{{count}} rated rivals average a middling {{rating}} stars',
    low_one: 'the 1 rated rival is well liked, at {{rating}} stars',
    low_other: '{{count}} rated rivals are well liked, at {{rating}} stars',
  },
  budgetFit: {
    high: 'the setup cost fits your budget',
    low: 'the setup cost may run over your budget',
  },
  sentence: {
    single: '{{first}}.',
    and: '{{first}}, and {{second}}.',
    but: '{{first}}, but {{second}}.',
  },
  unknown: {
    demand: 'We have no record of people here, so demand is unknown.',
    fewBusinesses: 'Too few shops are mapped to judge the competition.',
    rareCategory: 'Too few {{noun}} are mapped to judge the competition.',
    everything: 'We have too little data on people and shops here to judge this idea.',
  },
} as const;
