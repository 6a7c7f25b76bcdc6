export const map = {
  credit: '© OpenStreetMap',
  pin: 'Your pin',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  bearing: '{{distance}} {{direction}}',
  atPin: 'At the pin',
  near: 'Near {{name}}',
  nearTransit: {
    metro_station: 'Near {{name}} metro',
    rail_station: 'Near {{name}} station',
    bus_station: 'Near {{name}} bus station',
    bus_stop: 'Near {{name}} bus stop',
  },
  sampleData: {
    title: 'Sample data',
    message: 'These shops and places are made up.',
  },
} as const;
