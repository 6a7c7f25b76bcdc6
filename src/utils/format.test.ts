import {
  formatArea,
  formatDate,
  formatDistance,
  formatHours,
  formatMoney,
  formatMoneyRange,
  formatRupees,
} from './format';
import { formatDecimal, formatEstimate, formatInteger } from './numbers';

test.each([
  [999, '999'],
  [99_999, '99,999'],
  [100_000, '1,00,000'],
  [12_345_678, '1,23,45,678'],
  [-4500, '−4,500'],
  [-0.2, '0'],
])('formatInteger(%d) is %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test('formatEstimate keeps two significant digits', () => {
  expect(formatEstimate(53_871)).toBe('54,000');
});

test('formatRupees puts the minus sign before the rupee sign', () => {
  expect(formatRupees(-123_456)).toBe('−₹1,23,456');
});

test.each([
  [45_012, '₹45,000'],
  [99_999, '₹1 lakh'],
  [250_000, '₹2.5 lakh'],
  [1_640_000, '₹16 lakh'],
  [9_990_000, '₹1 crore'],
  [12_000_000, '₹1.2 crore'],
  [-4500, '−₹4,500'],
])('formatMoney(%d) is %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  [13_900, 42_100, '₹13,900–42,100'],
  [100_000, 330_000, '₹1–3.3 lakh'],
  [90_000, 330_000, '₹90,000 to ₹3.3 lakh'],
  [-4500, 12_000, '−₹4,500 to ₹12,000'],
  [200_000, 201_000, '₹2 lakh'],
])('formatMoneyRange(%d, %d) is %s', (min, max, expected) => {
  expect(formatMoneyRange(min, max)).toBe(expected);
});

test.each([
  [483, 'metres', '480 m'],
  [998, 'metres', '1 km'],
  [2450, 'metres', '2.5 km'],
  [500, 'feet', '1,640 ft'],
  [3000, 'feet', '1.9 mi'],
] as const)('formatDistance(%d, %s) is %s', (distanceM, unitSystem, expected) => {
  expect(formatDistance(distanceM, unitSystem)).toBe(expected);
});

test('formatArea converts to square feet', () => {
  expect(formatArea(10, 'feet')).toBe('108 sq ft');
});

test.each([
  [540, 1260, '9 am – 9 pm'],
  [720, 1530, '12 pm – 1:30 am'],
  [0, 1440, 'Open 24 hours'],
])('formatHours from %d to %d is %s', (opensAt, closesAt, expected) => {
  expect(formatHours({ opensAt, closesAt })).toBe(expected);
});

test('formatDate keeps the day of a date without a time', () => {
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

test.each([
  [1234.5, '1,234.5'],
  [-0.5, '−0.5'],
  [20.500000001, '20.5'],
])('formatDecimal prints %d as %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});
