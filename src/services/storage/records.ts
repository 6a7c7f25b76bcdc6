import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface RecordFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
}

/** Returns null when `key` is absent. Rejects when the row does not match `format`. */
export async function readRecord<Data>(
  key: string,
  format: RecordFormat<Data>,
): Promise<Data | null> {
  const row = await AsyncStorage.getItem(key);
  if (row === null) return null;
  const envelope = z.object({ version: z.literal(format.version), data: z.unknown() });
  return format.schema.parse(envelope.parse(JSON.parse(row)).data);
}

export function writeRecord<Data>(
  key: string,
  format: RecordFormat<Data>,
  data: Data,
): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ version: format.version, data }));
}

export async function removeAllRecords(): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
