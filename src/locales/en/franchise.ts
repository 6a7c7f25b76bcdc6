export const franchise = {
  title: 'Which brand fits',
  titleAccent: 'here?',
  lockedLead:
    'See which franchises could pay back at your spot, and whether another outlet already holds the territory.',
  noScan: {
    title: 'Scan a spot first',
    message: 'We rank brands for one place. Scan it, then come back to see payback and territory.',
  },
  unreadableScan: {
    title: 'This scan could not be opened',
    message: 'Choose another place above, or scan this one again.',
  },
  offline: {
    title: 'Franchise checks need a connection',
    message:
      'We look up each brand’s outlets when you ask. The ranking loads once you are back online.',
  },
  failure: {
    title: 'The brands did not load',
    timeout: 'It took too long. Your connection may be slow.',
    network: 'We could not reach Mauka. Check your connection.',
    server: 'The problem is on our side. Try again in a moment.',
    rejected: 'The request was refused. Wait a minute and come back, or update the app.',
  },
  location: {
    change: 'Change place: {{name}}',
    action: 'Change',
    title: 'Rank brands for',
    detail: '{{address}} · {{date}}',
    scanAnother: 'Scan another spot',
  },
  search: {
    placeholder: 'Search a brand or trade',
    noMatch: {
      title: 'No such brand in our list',
      message:
        'We cover {{count}} brands. Check the spelling, or try a trade, like pharmacy or salon.',
    },
  },
  notices: {
    noMapData:
      'We have no map data for this region, so we cannot check any brand’s territory, and the figures are rough.',
    fewBusinesses:
      'Few businesses are mapped here, so outlets may be missing and the figures are rough.',
    noProfit: 'By our estimate no brand covers its rent and staff here. Try a busier spot.',
  },
  rankAndTrade: 'No. {{rank}} · {{trade}}',
  payback: {
    label: 'Estimated payback',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    overLimit: 'Over {{years}} years',
    never: 'Never',
    claimLabel: 'Claimed payback',
    claimRange: '{{min}}–{{max}} months',
    noClaim: 'None found',
    claimNote: 'A claimed payback is a sales pitch, not a promise.',
    unverifiedClaimNote: 'The claim is indicative, and we could not confirm it.',
    meaning: 'to earn back what you put in, at this spot.',
    scenarios: { middle: 'Our estimate', low: 'If sales run low' },
    lossNote: 'By our estimate, sales here do not cover the costs.',
  },
  investment: 'Investment',
  closed: {
    heading: 'Not open to individuals',
    note: 'These brands run their own outlets or work with one large partner.',
    flag: 'Not open to individuals',
    doubtfulFlag: 'May not be open to individuals',
    warning: 'Be wary of anyone who asks you for money for this franchise.',
  },
  verdicts: {
    free: 'Free',
    overlaps: 'Overlaps',
    unknownRadius: 'Unknown radius',
    noMapData: 'No map data',
  },
  nearestOutlet: 'Nearest outlet {{distance}} away',
  noOutlet: 'No outlet mapped within {{distance}}',
  notChecked: 'Outlets not checked',
  viewsLabel: 'View',
  views: { territory: 'Territory', payback: 'Payback', sites: 'Sites' },
  territory: {
    mapLabel: 'Map of the brand’s outlets',
    overlaps_one: 'Your pin is inside the {{radius}} circle of an outlet {{distance}} away.',
    overlaps_other:
      'Your pin is inside the {{radius}} circles of {{count}} outlets. The nearest is {{distance}} away.',
    free: 'The nearest mapped outlet is {{distance}} away, beyond its {{radius}} circle.',
    nearest: 'The nearest mapped outlet is {{distance}} away.',
    noOutlets: 'No outlet is mapped within {{distance}}.',
    noMapData: 'We have no map data for this region, so we cannot look for outlets.',
    askRadius:
      'We found no published radius for this brand. Ask for it in writing, then enter it below.',
    basis:
      'This rests on outlets in OpenStreetMap, {{month}}. Many are not mapped, so confirm with the brand.',
    partlyCovered: 'Our map data covers only part of the {{distance}} around your pin.',
    fewBusinesses: 'Few businesses are mapped here, so an outlet could easily be missing.',
    quotedRadius: 'Using the {{radius}} radius that you entered.',
    publishedRadius: 'Using the published radius of {{radius}}.',
    outlets_one: '{{count}} outlet within {{distance}}',
    outlets_other: '{{count}} outlets within {{distance}}',
    coversPin: 'Covers your pin',
    zoomIn: 'Close up',
    zoomOut: 'All {{distance}}',
  },
  quote: {
    add: 'Enter the quoted radius',
    edit: 'Change the quoted radius',
    title: 'Protected radius',
    message: 'How far from an outlet did {{brand}} say that no other may open?',
    label: 'Radius quoted',
    units: { metres: 'm', feet: 'ft' },
    save: 'Save',
    remove: 'Remove my figure',
    errors: {
      tooSmall: 'That is less than {{min}}. Write it like {{example}}.',
      tooLarge: 'We can check a radius of up to {{max}}.',
    },
  },
  money: {
    title: 'A month at full sales',
    revenue: 'Sales',
    profit: 'Profit',
    profitNote: 'Profit is before your own pay and loan repayments.',
    termsTitle: 'The brand’s terms',
    area: 'Shop size',
    royalty: 'Royalty',
    salesShare: '{{share}} of sales',
    noProfit: 'No profit',
    noRoyalty: 'None',
    unknownRoyalty: 'Unknown; we assume {{share}}',
    asOf: 'Indicative, compiled in {{month}}. Get today’s terms from the brand itself.',
    unverifiedAsOf:
      'Indicative, compiled in {{month}}; some figures have no published source. Get today’s terms from the brand itself.',
  },
  working: {
    customers: 'Paying customers a day',
    customersNote:
      'We assume {{typical}} at a typical outlet of this brand, and adjust that for the people and rivals around your pin.',
    revenue: 'Sales a month',
    revenueNote:
      '{{customers}} customers × {{ticket}} bill × {{days}} days. The bill is our estimate.',
    variableCost: 'Costs that grow with sales',
    variableCostNote:
      'You keep about {{margin}} of sales: a {{grossMargin}} margin, less power, sundries and {{royalty}} royalty.',
    fixedCosts: 'Rent and staff',
    fixedCostsNote: '{{rent}} rent for {{area}} + {{staff}} staff × {{salary}}.',
    profit: 'Profit a month',
    setup: 'To earn back',
    setupNote: '{{investment}}, the middle of the investment, + {{deposit}} rent deposit.',
    paybackNote: 'Sales start at {{share}} and reach their full level in month {{month}}.',
  },
  factors: {
    profitMargin: {
      label: 'Profit margin',
      working: 'A profit of {{margin}} of sales or more gets 100.',
    },
    payback: {
      label: 'Payback',
      working: '{{months}} months or less gets 100, and {{years}} years gets 0.',
    },
    territory: {
      label: 'Territory',
      working:
        'Free gets 100 and unknown 50. A brand that overlaps gets 0 and ranks after the others.',
    },
  },
  sites: {
    action: 'See ranked sites',
    clear: 'Every site is outside the {{radius}} circle of each mapped outlet.',
    unknownRadius: 'The protected radius is unknown, so these sites may be too near an outlet.',
    noMapData: 'With no map data here, these sites may be too near an outlet.',
    allProtected: {
      title: 'No clear site in this scan',
      message:
        'With a {{radius}} radius, no street in this scan is clear of every outlet. Try a wider scan or another area.',
    },
  },
} as const;
