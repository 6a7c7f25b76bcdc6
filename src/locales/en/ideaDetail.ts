export const ideaDetail = {
  rankIn: 'No. {{rank}} in {{area}}',
  rankInBudget: 'No. {{rank}} in {{area}} for your budget',
  basis: {
    local: 'Local, from {{count, grouped}} shops',
    typical_zero: 'Typical for this trade; no shops to check',
    typical_one: 'Typical for this trade; only {{count}} shop to check',
    typical_other: 'Typical for this trade; only {{count}} shops to check',
  },
  groups: {
    students: 'Students',
    officeWorkers: 'Office workers',
    families: 'Families',
    commuters: 'Commuters',
  },
  walkIns: {
    label: 'Walk-ins a day',
    range: '{{min, grouped}}–{{max, grouped}}',
    underOne: '<1',
    morePlaces: '+{{count, grouped}}',
    noPlaces: 'None mapped',
    residentsOnly: 'From population data',
    confidence: {
      sourcePlaces_one: 'Rests on {{count}} mapped place within {{distance}}.',
      sourcePlaces_other: 'Rests on {{count, grouped}} mapped places within {{distance}}.',
      low: 'Fewer than {{medium}} is too little to go on, so treat this as a rough guess.',
      medium: 'High confidence needs {{high}}.',
      high: 'That is plenty to go on, though it is still an estimate.',
      fewBusinesses:
        'Fewer than {{minimum}} businesses are mapped here, so the map is missing much of this area. Treat this as a rough guess.',
    },
    steps: {
      typical: 'A typical shop of this kind',
      typicalNote:
        'Our planning estimate for an established shop. It sets how many of each group walk in.',
      density: 'Size of the crowd',
      densityNote:
        'This spot has {{ratio}} times the customers of a typical shop site. A bigger crowd has more rivals, mapped or not, so each shop gets a smaller share.',
      competition: 'Competition within {{distance}}',
      spending: 'Local spending',
      spendingNote: 'People here spend about {{share}} of the average for Indian towns.',
      neighbours: 'Neighbours',
      ceiling: 'What one shop can serve',
      ceilingNote: 'One such shop can handle at most {{count, grouped}} walk-ins a day.',
      groupNote:
        '{{people}} people × {{rate}} ({{baseRate}} at a typical site, times the factors above).',
      total: 'In all',
      totalNote: 'We show {{spread}} less and {{spread}} more as the range.',
    },
  },
  hours: {
    label: 'Trading hours',
    ticks: { midnight: '12 am', morning: '6', noon: 'Noon', evening: '6' },
    local: 'Local: the middle times of {{count, grouped}} {{noun}} that list their hours.',
    typical_zero: 'Typical for this trade. None here lists its hours.',
    typical_one:
      'Typical for this trade. Only {{count}} here lists its hours; we need {{minimum}}.',
    typical_other:
      'Typical for this trade. Only {{count}} here list their hours; we need {{minimum}}.',
  },
  price: {
    label: 'Price level',
    level: '{{level}} of 4',
    bill: 'Typical bill {{amount}}',
    fee: 'About {{amount}} a visit',
    steps: {
      base: 'Usual level for this trade',
      cost: 'How costly the area is',
      costNote:
        'Rents and wages here are about {{share}} of the national average. A costly area raises the level.',
      branded: 'Branded competitors',
      brandedValue: '{{brandedCount, grouped}} of {{shopCount, grouped}}',
      brandedNote: 'More chain outlets raise the level.',
      tooFewNote: 'We need {{minimum}} mapped competitors to judge this, so it changes nothing.',
      result: 'Level here',
      bill: 'Typical bill',
      feeNote:
        'Customers pay by the month. This is our planning fee of {{amount}}, spread over a month’s visits and adjusted for local spending.',
      billNote:
        'Our planning estimate of {{amount}}, adjusted for local spending. The map has no prices, so check a few menus or price tags nearby.',
    },
  },
  closure: {
    label: 'Close each year',
    title: 'Closure rate',
    rate: '{{count}} in 100',
    closedCount_zero: 'No closure mapped',
    closedCount_one: '{{count}} shut, of any trade',
    closedCount_other: '{{count, grouped}} shut, of all trades',
    steps: {
      baseline: 'Usual for this trade',
      baselineNote:
        'Our estimate from studies of small firms in other countries. We found no Indian figures by trade.',
      local: 'This area',
      counts:
        'Shops of all kinds checked by mappers here: {{shopCount, grouped}}. Marked closed: {{closedCount, grouped}}.',
      localNote: 'We compare that with the usual share and let it move the rate only a little.',
      tooFewNote: 'We need {{minimum}} checked shops to adjust the rate.',
    },
  },
  score: {
    title: 'Why it scores {{score}}',
    factors: {
      demand: 'Demand',
      gap: 'Gap',
      weakness: 'Weak competitors',
      budgetFit: 'Budget fit',
    },
    unknown: {
      demand: 'No people',
      gap: 'Too few mapped',
      weakness: 'No ratings',
      budgetFit: 'No budget set',
    },
    steps: {
      points: '{{factor}} × {{weight}} = {{points}}',
      demand:
        'Against a typical shop site, which scores 50: {{people}} for its customers, {{spending}} for local spending and {{neighbours}} for its neighbours, or {{lift}} in all.',
      lowViability: 'It is lowered because few people are here to support one such shop.',
      neighbours: 'What helps most: {{neighbours}}.',
      noNeighbours: 'No mapped neighbour gives this trade a clear lift.',
      gap: 'Mapped: {{competitors}}. Beside {{otherCount, grouped}} other mapped businesses, about {{expected}} would be usual.',
      gapScale: 'The usual number scores 50, and fewer scores more.',
      gapUnknown: 'That is too few to tell, so the score stays near a neutral 50.',
      weakness:
        'Rated competitors: {{count}}, with {{rating}} out of 5 on average. Lower ratings score more.',
      weaknessUnknown: 'The map has no ratings, so every idea gets a neutral 50.',
      budgetFit: 'The share of the highest setup cost, {{amount}}, that your budget covers.',
      budgetFitUnknown: 'You have not picked a budget, so every idea gets 100.',
      total: 'Score',
    },
  },
  competitors: {
    label: 'Competitors',
    title_zero: 'No {{noun}} on the map',
    title_one: '{{competitors}} mapped',
    title_other: '{{competitors}} mapped',
    summary_one: 'Within {{distance}}. There may be more that are not on the map.',
    summary_other: 'Within {{distance}}. There may be more that are not on the map.',
    summary_zero:
      'That does not mean there are none: many Indian shops are not mapped. Walk the streets and count them.',
    mapLabel: 'Map of competitors',
    seeAll: 'See all on the map',
  },
  setup: {
    label: 'Setup cost',
    note: 'Fit-out, equipment, opening stock and any deposit: our planning estimate of {{base}}, ×\u00a0{{costIndex}} for costs in this area.',
  },
  bestSpots: 'Best spots',
  planMoney: 'Plan money',
  checklist: { title: 'Checklist', subtitle: 'Steps, licences and suppliers' },
  floorPlan: { title: 'Floor plan', subtitle: 'A layout for your shop’s size' },
  places: {
    title: 'Customers and competitors',
    choice: 'Kind of place',
    mapLabel: 'Map of places near the pin',
    people: 'About {{people}} people',
    noPeople: 'Nobody counted',
    sources_one: '{{count}} mapped place within {{distance}}.',
    sources_other: '{{count, grouped}} mapped places within {{distance}}.',
    sources_zero:
      'No such place is mapped within {{distance}}. Look around: the map may have missed some.',
    headcountNote: 'Headcounts are assumed from each place’s type and size.',
    residentsNote: 'Residents come from the population estimate, not from these buildings.',
    headcount: '{{type}} · about {{people}} people',
    noName: 'No name on the map',
  },
} as const;
