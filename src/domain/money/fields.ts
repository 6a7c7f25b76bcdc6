import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { z } from 'zod';

import {
  parseAmount,
  parseNumber,
  parsePercentage,
  type ParseResult,
} from '@/domain/text/parseNumber';

import type { MoneyInputs } from './types';

export type MoneyField = keyof MoneyInputs;

/** The form's text, as typed. */
export type MoneyTexts = Record<MoneyField, string>;

const fieldErrorSchema = z.enum(['empty', 'notANumber', 'ambiguous', 'outOfRange', 'tooPrecise']);

export type FieldError = z.infer<typeof fieldErrorSchema>;

interface FieldRule {
  parse: (text: string) => ParseResult;
  /** Inclusive, in the unit that is typed. */
  min: number;
  max: number;
  decimalCount: number;
}

export const FIELD_RULES: Record<MoneyField, FieldRule> = {
  rent: { parse: parseAmount, min: 0, max: 10_000_000, decimalCount: 0 },
  avgTicket: { parse: parseAmount, min: 0.01, max: 1_000_000, decimalCount: 2 },
  staff: { parse: parseNumber, min: 0, max: 50, decimalCount: 0 },
  salary: { parse: parseAmount, min: 0, max: 1_000_000, decimalCount: 0 },
  daysOpen: { parse: parseNumber, min: 1, max: 31, decimalCount: 0 },
  margin: { parse: parsePercentage, min: 0, max: 100, decimalCount: 2 },
};

function createFieldSchema({
  parse,
  min,
  max,
  decimalCount,
}: FieldRule): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const { value, error } = parse(text);
      if (error === undefined) return value;
      context.addIssue(error);
      return z.NEVER;
    })
    .refine((value) => value >= min && value <= max, { error: 'outOfRange', abort: true })
    .refine((value) => round(value, decimalCount) === value, 'tooPrecise');
}

const formSchema = z
  .object(mapValues(FIELD_RULES, createFieldSchema))
  .transform((values): MoneyInputs => ({ ...values, margin: values.margin / 100 }));

export const moneyFieldSchema = formSchema.in.keyof();

export interface FormResult {
  /** Null while any field is invalid. */
  inputs: MoneyInputs | null;
  errors: Partial<Record<MoneyField, FieldError>>;
}

export function parseMoneyForm(texts: MoneyTexts): FormResult {
  const result = formSchema.safeParse(texts);
  if (result.success) return { inputs: result.data, errors: {} };
  const errors = result.error.issues.map(({ path, message }) => [
    path[0],
    fieldErrorSchema.parse(message),
  ]);
  return { inputs: null, errors: Object.fromEntries(errors) };
}
