import * as fc from 'fast-check';

import { formatInteger } from '@/utils/numbers';

import { parseAmount, parseNumber, parsePercentage } from './parseNumber';

const SEEDED = { seed: 5, numRuns: 500 };
const SCRIPT_DIGITS = [
  '0123456789',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '੦੧੨੩੪੫੬੭੮੯',
  '૦૧૨૩૪૫૬૭૮૯',
  '୦୧୨୩୪୫୬୭୮୯',
  '௦௧௨௩௪௫௬௭௮௯',
  '౦౧౨౩౪౫౬౭౮౯',
  '೦೧೨೩೪೫೬೭೮೯',
  '൦൧൨൩൪൫൬൭൮൯',
  '۰۱۲۳۴۵۶۷۸۹',
];

describe('parseAmount', () => {
  test.each([
    ['15,000', 15_000],
    ['₹ 15000', 15_000],
    ['Rs. 15000/-', 15_000],
    ['Rs.15,000/- only', 15_000],
    ['INR 15 000', 15_000],
    ['15000 rupees', 15_000],
    ['15000rs', 15_000],
    ['\u200e₹\u00a015,000.00 ', 15_000],
    ['1,50,000', 150_000],
    ['150,000', 150_000],
    ['1.5 lakh', 150_000],
    ['1.1 Lakhs', 110_000],
    ['1.125L', 112_500],
    ['2 lac rupees', 200_000],
    ['15k', 15_000],
    ['1.2 Cr.', 12_000_000],
    ['1 crore', 10_000_000],
    ['१५,०००', 15_000],
    ['रु. १५ हज़ार', 15_000],
    ['१.५ लाख रुपये', 150_000],
    ['12.50', 12.5],
    ['12.', 12],
    ['.5', 0.5],
    ['-0', 0],
    ['−₹4,500', -4500],
  ])('reads %j as %d', (text, expected) => {
    expect(parseAmount(text)).toEqual({ value: expected });
  });

  test.each(['15,00', '1,5', '1,5 lakh', '15.000', '0,500', '15,', '1,500,00', '15 20'])(
    'reports %j as ambiguous',
    (text) => {
      expect(parseAmount(text)).toEqual({ error: 'ambiguous' });
    },
  );

  test.each([
    'abc',
    '15000-20000',
    '1.2.3',
    '1e5',
    '0x10',
    '15m',
    '$15',
    '1 lakh 50',
    'lakh',
    '.',
    '-',
    '9'.repeat(400),
  ])('reports %j as not a number', (text) => {
    expect(parseAmount(text)).toEqual({ error: 'notANumber' });
  });

  test.each(['', '  ', '₹'])('reports %j as empty', (text) => {
    expect(parseAmount(text)).toEqual({ error: 'empty' });
  });

  test('reads any amount in any script, grouping and currency notation', async () => {
    await fc.assert(
      fc.property(
        fc.nat(),
        fc.constantFrom(String, formatInteger, (value: number) => value.toLocaleString('en-US')),
        fc.constantFrom(...SCRIPT_DIGITS),
        fc.constantFrom('', '₹', '₹ ', 'Rs. ', 'rs', ' INR '),
        fc.constantFrom('', '/-', ' /-', '.00', ' rupees', ' '),
        (value, format, digits, prefix, suffix) => {
          const text = `${prefix}${format(value)}${suffix}`.replace(/\d/g, (d) => digits[+d]);
          expect(parseAmount(text)).toEqual({ value });
        },
      ),
      SEEDED,
    );
  });

  test('scales lakhs without a floating-point error', async () => {
    await fc.assert(
      fc.property(fc.nat(99_999), (thousandCount) => {
        expect(parseAmount(`${thousandCount / 100} lakh`)).toEqual({ value: thousandCount * 1000 });
      }),
      SEEDED,
    );
  });

  test('returns a finite value or an error for any text', async () => {
    const fragment = fc.constantFrom(...'0159,. -₹kLe/%५', 'lakh', 'Rs');
    await fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment })),
        (text) => {
          const { value, error } = parseAmount(text);
          expect(Number.isFinite(value)).toBe(error === undefined);
        },
      ),
      SEEDED,
    );
  });
});

describe('parseNumber', () => {
  test('reads decimals in any script', () => {
    expect(parseNumber(' ३.२५० ')).toEqual({ value: 3.25 });
  });

  test.each(['₹5', '5k'])('rejects the amount notation %j', (text) => {
    expect(parseNumber(text)).toEqual({ error: 'notANumber' });
  });
});

test.each(['12.5', '12.5%', '12.5 % '])('parsePercentage reads %j', (text) => {
  expect(parsePercentage(text)).toEqual({ value: 12.5 });
});
