export const units = {
  lakh: '{{amount}} lakh',
  crore: '{{amount}} crore',
  range: '{{min}} to {{max}}',
  metres: '{{value}} m',
  kilometres: '{{value}} km',
  feet: '{{value}} ft',
  miles: '{{value}} mi',
  squareMetres: '{{value}} m²',
  squareFeet: '{{value}} sq ft',
  am: '{{time}} am',
  pm: '{{time}} pm',
  allDay: 'Open 24 hours',
} as const;
