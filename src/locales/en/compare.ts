export const compare = {
  title: 'Compare',
  subtitle: '{{count}} places, for any budget',
  leaderAccent: 'scores\u00a0highest',
  tie: 'The top scores are',
  tieAccent: 'level',
  noDemand: 'No idea can be ranked at',
  noDemandAccent: 'these places',
  radiiDiffer:
    'These scans cover different distances. A wider scan holds more people and shops, so scan them at one radius for a fair match.',
  within: 'Within {{distance}}',
  rows: {
    score: 'Best score',
    ideas: 'Top three ideas',
    population: 'People living here',
    competitors: 'Shops on the map',
  },
  best: { score: 'Highest', population: 'Most', competitors: 'Fewest' },
  rankedIdea: '{{rank}}. {{name}}',
  ideaScore: 'Score {{score}}',
  tooFewCustomers: 'Too few customers',
  noScore: '–',
  thinlyMapped: 'Many are not mapped',
  thinlyMappedNote:
    'No place is marked for the fewest shops, because a thin map is not the same as little competition.',
  unavailable: {
    title: 'These places cannot be compared',
    selection: 'Pick two or three of your saved places first.',
    unreadable: '“{{label}}” could not be read from your phone. Your other places are safe.',
  },
} as const;
