import { parseQuotedRadius } from './quotedRadius';

describe('parseQuotedRadius', () => {
  it.each([
    ['1000', 'metres', 1000],
    [' 1,500 ', 'metres', 1500],
    ['५००', 'metres', 500],
    ['1000', 'feet', 304.8],
    ['1.5 km', 'feet', 1500],
    ['2KM', 'metres', 2000],
    ['800 metres', 'feet', 800],
    ['1000 ft', 'metres', 304.8],
    ['10000', 'metres', 10_000],
    ['164', 'feet', 49.987],
  ])('reads "%s" in %s as %d m', (text, unitSystem, expected) => {
    expect(parseQuotedRadius(text, unitSystem).radiusM).toBeCloseTo(expected);
  });

  it.each([
    ['', 'empty'],
    ['far', 'notANumber'],
    ['1,5', 'ambiguous'],
    ['2', 'tooSmall'],
    ['-500', 'tooSmall'],
    ['10001', 'tooLarge'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(parseQuotedRadius(text, 'metres')).toEqual({ error });
  });
});
