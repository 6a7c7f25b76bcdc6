export const scan = {
  title: 'What should open',
  titleAccent: 'here?',
  mapLabel: 'Map. Tap to place the pin',
  radius: 'Scan radius',
  scanSpot: 'Scan this spot',
  scanning: 'Scanning…',
  offline: 'Scanning needs a connection.',
  useMyLocation: 'Use my location',
  locating: 'Finding you…',
  location: {
    allow: 'Allow',
    openSettings: 'Settings',
    undetermined: {
      title: 'Start from where you stand',
      message: 'Your location only places the pin. Or search, or tap the map.',
    },
    denied: {
      title: 'Location is not allowed',
      message:
        'Mauka wants it only to put the pin where you stand. Search, or tap the map instead.',
    },
    slow: {
      title: 'Still looking for you',
      message: 'This can be slow indoors. You can search, or tap the map instead.',
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Switch it on in your phone’s settings, or tap the map to drop the pin.',
    },
    unavailable: {
      title: 'We could not find you',
      message: 'Try again in the open, or tap the map to drop the pin.',
    },
    coarse: {
      title: 'Your position is approximate',
      message: 'It may be several streets off. Drag the pin, or tap the exact spot.',
    },
    lastKnown: {
      title: 'This is your last known position',
      message: 'If you have moved since, drag the pin, or tap the exact spot.',
    },
  },
  failure: {
    timeout: { title: 'The scan took too long', message: 'Your connection may be slow.' },
    network: { title: 'We could not reach Mauka', message: 'Check your connection.' },
    server: { title: 'The scan did not finish', message: 'The problem is on our side.' },
    outsideIndia: {
      title: 'This spot is outside India',
      message: 'Mauka covers only India. Search for a town, or move the pin.',
    },
    rateLimited: { title: 'Too many scans just now', message: 'Wait a minute, then scan again.' },
    rejected: {
      title: 'This spot could not be scanned',
      message: 'Move the pin, or update the app.',
    },
  },
  search: {
    placeholder: 'Search a town or area',
    hint: {
      title: 'Find your spot',
      message:
        'Type a town or an area, like Koramangala or Jhansi. You can also paste coordinates or a Google Maps link.',
    },
    coordinates: 'Drop the pin at these coordinates',
    invalid: {
      title: 'Check the coordinates',
      message: 'Give the latitude and the longitude, like 12.9740, 77.6400.',
    },
    linkWithoutCoordinates: {
      title: 'This link has no coordinates',
      message:
        'In Google Maps, press and hold the spot, then copy the two numbers that appear and paste them here.',
    },
    noMatch: {
      title: 'No place by that name',
      message: 'Check the spelling, or search for the nearest town and move the pin from there.',
    },
    offline: {
      title: 'Searching needs a connection',
      message: 'You can still paste coordinates, or go back and tap the map.',
    },
    failed: { title: 'The search did not work', message: 'Check your connection and try again.' },
    kinds: {
      city: 'City',
      town: 'Town',
      village: 'Village',
      suburb: 'Area',
      neighbourhood: 'Neighbourhood',
    },
  },
} as const;
