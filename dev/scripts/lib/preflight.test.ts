import { isNodeSupported } from './preflight';

test.each([
  ['20.20.2', false],
  ['22.12.0', false],
  ['22.13.0', true],
  ['23.11.0', false],
  ['24.3.0', true],
  ['26.0.0', true],
])('isNodeSupported(%s) is %s', (version, expected) => {
  expect(isNodeSupported(version)).toBe(expected);
});
