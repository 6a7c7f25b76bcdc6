export const settings = {
  title: 'Your',
  titleAccent: 'settings',
  subscription: {
    free: {
      title: 'Free plan',
      detail: 'Premium adds every idea, best spots, franchises and more.',
    },
    lapsed: {
      title: 'Premium has ended',
      detail: 'Everything that you saved is still here.',
      titleWithDate: 'Premium ended on {{date}}',
      renew: 'Renew Premium',
    },
  },
  preferences: 'Preferences',
  units: { label: 'Distances and sizes', metres: 'Metres', feet: 'Feet' },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  estimates: 'About the estimates',
  sources: {
    heading: 'Data sources',
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      detail: 'Shops, places and coastlines · Open Database Licence (ODbL)',
    },
    geoNames: {
      title: 'GeoNames',
      detail: 'Towns and post offices behind the modelled population · CC BY 4.0',
    },
    stateOutlines: { title: '@svg-maps/india', detail: 'State outlines · CC BY 4.0' },
    government: {
      title: 'Government of India',
      detail: 'Census, population projections and household spending surveys',
    },
    mapbox: { title: '© Mapbox', detail: 'The street map, where it is shown' },
    openFailed: 'The link could not be opened.',
  },
  data: {
    heading: 'Your data',
    privacy: 'Mauka has no accounts. Your places, notes and plans stay on this phone.',
    clear: 'Clear all data',
    confirmTitle: 'Clear all data?',
    confirmMessage:
      'This deletes your saved places, recent scans, notes, money plans, checklists and settings from this phone. It cannot be undone.',
    subscriptionNote:
      'Your subscription is not cancelled. Tap Restore on the Premium page to get it back.',
    confirm: 'Delete all',
    cleared: 'All data cleared',
    clearFailed: 'Your data could not be cleared. Try again.',
  },
  version: 'Mauka {{version}}',
} as const;
