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
  best: { score: 'Highest', population: 'Most', density: 'Densest', competitors: 'Fewest' },
  rankedIdea: '{{rank}}. {{name}}',
  ideaScore: 'Score {{score}}',
  tooFewCustomers: 'Too few customers',
  noScore: '–',
  competitorsNote:
    'Fewer shops on the map may only mean that fewer have been mapped. Walk each street.',
  unavailable: {
    title: 'These places cannot be compared',
    selection: 'Pick two or three of your saved places first.',
    unreadable: '“{{label}}” could not be read from your phone. Your other places are safe.',
  },
} as const;
