import { z } from 'zod';

export const MAX_LENGTHS = { label: 80, note: 500 } as const;

export const locationDetailsSchema = z.object({
  label: z.string().trim().min(1).max(MAX_LENGTHS.label),
  note: z.string().trim().max(MAX_LENGTHS.note),
});
