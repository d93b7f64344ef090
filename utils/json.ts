import type { Schema } from 'yup';

/** Parses stored JSON. Returns undefined when it is missing, damaged or does not match the schema. */
export function parseStoredJson<Value>(text: string | null | undefined, schema: Schema): Value | undefined {
  try {
    const value: unknown = JSON.parse(text ?? '');
    return schema.isValidSync(value, { strict: true }) ? (value as Value) : undefined;
  } catch {
    return undefined;
  }
}
