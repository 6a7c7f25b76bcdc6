export const spots = {
  title: 'Best spots',
  mapLabel: 'Map of the best spots',
  picker: 'Spot',
  spot: 'Spot {{rank}}',
  marker: 'Spot {{rank}}, score {{score}}',
  fromPin: '{{bearing}} of your pin',
  atPin: 'Right at your pin',
  activity: {
    label: 'Activity',
    detail_zero: 'no shops mapped close by',
    detail_one: '{{count}} shop close by',
    detail_other: '{{count, grouped}} shops close by',
    working:
      'Shops, stops and markets within {{distance}}, the nearer ones counting more. The busiest point of this scan gets up to 100.',
  },
  competitorDistance: {
    label: 'Nearest competitor',
    detail: '{{distance}} away',
    noneMapped: 'none mapped within {{distance}}',
    working:
      '{{distance}} or more from the nearest one on the map gets 100. Many shops are not mapped, so look around.',
    workingFewMapped: 'So few shops are mapped here that we give no more than a neutral 50.',
  },
  customers: {
    label: 'Customers on foot',
    detail: 'about {{people}} within {{distance}}',
    working:
      'People within a walk of {{distance}}. Those who are nearer, and who buy from this trade more often, count more. The best point of this scan gets up to 100.',
  },
  workingTotalNote: 'It compares spots inside this scan, not one scan with another.',
  groupsTitle: 'Who is within a walk',
  groupsNote: 'Those who buy most from this trade come first.',
  noGroups: 'We counted nobody within a walk of this spot.',
  legend: 'Competitors',
  ringKey: 'The dashed ring on the map is a walk of {{distance}} from this spot.',
  fewer_one: 'Only one spot stands out on the map here. A wider scan may find more.',
  fewer_other: 'Only {{count}} spots stand far enough apart here. A wider scan may find more.',
  fewBusinesses: 'Few businesses are mapped here, so these spots are a rough guide.',
  visit: 'We do not know which shops are vacant. Walk the street and ask around.',
  none: {
    title: 'No spot to suggest',
    message:
      'No shop or landmark is mapped inside this scan, so we cannot tell a street from a field. Try a wider scan, or move the pin nearer a market.',
  },
} as const;
