import { z } from 'zod';

export type RecordDefinition<Value> = {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  /** `migrations[n]` converts a value of version n to version n + 1. */
  migrations?: Record<number, (value: unknown) => unknown>;
};

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export function encodeRecord<Value>(definition: RecordDefinition<Value>, value: Value): string {
  return JSON.stringify({ version: definition.version, value });
}

/** Throws if `text` is not a valid record of `definition.version` or of an earlier version. */
export function decodeRecord<Value>(definition: RecordDefinition<Value>, text: string): Value {
  let { version, value } = envelopeSchema.parse(JSON.parse(text));
  while (version !== definition.version) {
    const migrate = definition.migrations?.[version];
    if (!migrate) {
      throw new Error(`Record "${definition.key}" has no migration from version ${version}.`);
    }
    value = migrate(value);
    version += 1;
  }
  return definition.schema.parse(value);
}
