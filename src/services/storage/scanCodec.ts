import chunk from 'lodash/chunk';
import { z } from 'zod';

import { compressJson, decompressJson } from './compression';
import { headerSchema, type StorableScan, TABLE_SCHEMAS, type TableName } from './scanSchema';
import { mapInTimeSlices } from './timeSlices';

/** One block is the unit of synchronous work, so this bounds the longest JavaScript task. */
const ROWS_PER_BLOCK = 400;
const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

export const encodedScanSchema = z.object({
  header: z.string(),
  blocks: z.array(z.object({ table: z.enum(TABLE_NAMES), columns: z.string() })),
});

export type EncodedScan = z.infer<typeof encodedScanSchema>;

type Row = Record<string, unknown>;
type Block = EncodedScan['blocks'][number];

function getFieldNames(table: TableName): string[] {
  return Object.keys(TABLE_SCHEMAS[table].shape);
}

function encodeBlock({ table, rows }: { table: TableName; rows: Row[] }): Block {
  const columns = getFieldNames(table).map((field) => [field, rows.map((row) => row[field])]);
  return { table, columns: compressJson(Object.fromEntries(columns)) };
}

function decodeBlock({ table, columns }: Block): Row[] {
  const valuesByField = decompressJson(columns) as Record<string, unknown[]>;
  const fields = getFieldNames(table);
  return valuesByField[fields[0]].map((_, index) => {
    const row: Row = {};
    for (const field of fields) row[field] = valuesByField[field][index];
    return TABLE_SCHEMAS[table].parse(row);
  });
}

/** Splits the arrays of `scan` into compressed, columnar blocks, yielding between blocks. */
export async function encodeScan(scan: StorableScan): Promise<EncodedScan> {
  const rowGroups = TABLE_NAMES.flatMap((table) =>
    chunk<Row>(scan[table], ROWS_PER_BLOCK).map((rows) => ({ table, rows })),
  );
  return {
    header: compressJson(headerSchema.parse(scan)),
    blocks: await mapInTimeSlices(rowGroups, encodeBlock),
  };
}

/** Reverses `encodeScan`. Rejects when any block or field is invalid. */
export async function decodeScan({ header, blocks }: EncodedScan): Promise<StorableScan> {
  const rowsByBlock = await mapInTimeSlices(blocks, decodeBlock);
  const tables = TABLE_NAMES.map((table) => [
    table,
    rowsByBlock.filter((_, index) => blocks[index].table === table).flat(),
  ]);
  return { ...headerSchema.parse(decompressJson(header)), ...Object.fromEntries(tables) };
}
