export const ideas = {
  header: 'Ideas',
  subtitle: '{{area}} · within {{radius}}',
  title: 'Best ideas for',
  titleAccent: 'this spot',
  rankAndWalkIns: 'No. {{rank}} · {{min, grouped}}–{{max, grouped}} walk-ins a day',
  toSetUp: 'to set up',
  confidence: { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' },
  budget: {
    label: 'Budget',
    any: 'Any budget',
    under1Lakh: 'Under ₹1 lakh',
    '1To5Lakh': '₹1–5 lakh',
    '5To10Lakh': '₹5–10 lakh',
    '10To25Lakh': '₹10–25 lakh',
    over25Lakh: 'Over ₹25 lakh',
  },
  category: {
    open: 'Filter by category',
    title: 'Category',
    all: 'All categories',
    active: 'Showing only {{category}}.',
    clear: 'Show all',
  },
  locked: {
    title_one: '{{count}} more idea ranked',
    title_other: '{{count}} more ideas ranked',
    message: 'See them all with Mauka Premium',
    noneFree: 'None of your free top three ideas is in this category.',
  },
  noMatch: {
    title: 'No idea fits these filters',
    message: 'Try another budget or category.',
    action: 'Clear filters',
  },
  noDemand: {
    title: 'Too few customers here',
    message:
      'Hardly anyone lives, studies, works or passes within a short walk of this pin, so a ranking would mislead you. Try the nearest market or main road.',
    action: 'Move the pin',
  },
  noDemandInBudget: {
    title: 'Too few customers for this budget',
    message: 'A business of this size needs a bigger crowd than this spot has.',
  },
} as const;
