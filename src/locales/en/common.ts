export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  retry: 'Retry',
  loading: 'Loading',
  premium: 'Premium',
  showWorking: 'Show the working',
  hideWorking: 'Hide the working',
  estimatesNote:
    'These are modelled estimates, not guarantees. Visit the spot on a few different days and count the crowd yourself before you commit any money.',
  score: 'Score {{score}} out of 100',
  tabs: { index: 'Scan', saved: 'Saved', franchise: 'Franchise', settings: 'Settings' },
  notFound: {
    title: 'This page is not here',
    message: 'The link may be old or mistyped.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved places are safe. Go back to the map and try again.',
  },
  goToScan: 'Go to the map',
  directions: {
    north: 'north',
    northEast: 'north-east',
    east: 'east',
    southEast: 'south-east',
    south: 'south',
    southWest: 'south-west',
    west: 'west',
    northWest: 'north-west',
  },
} as const;
