import { parseMoneyForm } from './fields';

const TEXTS = {
  rent: '₹ 15,000',
  avgTicket: '12.50',
  staff: '२',
  salary: '12k',
  daysOpen: '26',
  margin: '40%',
};

test('reads every field as it is typed, and the margin as a share', () => {
  expect(parseMoneyForm(TEXTS)).toEqual({
    inputs: { rent: 15_000, avgTicket: 12.5, staff: 2, salary: 12_000, daysOpen: 26, margin: 0.4 },
    errors: {},
  });
});

test.each([
  ['rent', '0'],
  ['staff', '0'],
  ['staff', '50'],
  ['daysOpen', '1'],
  ['daysOpen', '31'],
  ['avgTicket', '0.01'],
  ['margin', '100'],
])('accepts %s of %s', (field, text) => {
  expect(parseMoneyForm({ ...TEXTS, [field]: text }).errors).toEqual({});
});

test.each([
  ['rent', '-1', 'outOfRange'],
  ['rent', '', 'empty'],
  ['rent', '15,00', 'ambiguous'],
  ['rent', '100.5', 'tooPrecise'],
  ['salary', 'ten', 'notANumber'],
  ['staff', '51', 'outOfRange'],
  ['staff', '50.5', 'outOfRange'],
  ['staff', '1.5', 'tooPrecise'],
  ['daysOpen', '0', 'outOfRange'],
  ['daysOpen', '32', 'outOfRange'],
  ['avgTicket', '0', 'outOfRange'],
  ['margin', '100.5', 'outOfRange'],
])('rejects %s of %j as %s', (field, text, error) => {
  expect(parseMoneyForm({ ...TEXTS, [field]: text })).toEqual({
    inputs: null,
    errors: { [field]: error },
  });
});

test('reports each invalid field separately', () => {
  expect(parseMoneyForm({ ...TEXTS, rent: '', staff: '99' }).errors).toEqual({
    rent: 'empty',
    staff: 'outOfRange',
  });
});
