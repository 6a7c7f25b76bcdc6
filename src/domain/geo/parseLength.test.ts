import { parseLength } from './parseLength';

test.each([
  ['3.5', 'metres', 3.5],
  ['10', 'feet', 3.048],
  [' 3.5 m ', 'feet', 3.5],
  ['10 ft.', 'metres', 3.048],
  ['10’6”', 'metres', 3.2004],
  ['10 ft 6 in', 'feet', 3.2004],
  ['1.5 km', 'feet', 1500],
  ['१२', 'metres', 12],
] as const)('%s typed in %s is %d m', (text, unitSystem, expected) => {
  expect(parseLength(text, unitSystem).value).toBeCloseTo(expected);
});

test.each([
  ['', 'empty'],
  ['wide', 'notANumber'],
  ['10 x 12', 'notANumber'],
  ['3,5', 'ambiguous'],
])('"%s" is rejected as %s', (text, expected) => {
  expect(parseLength(text, 'metres').error).toBe(expected);
});
