import type { GenericSchema } from 'valibot';

/** Properties that follow from a schema's `type` and options. */
const DERIVED_KEYS = new Set(['~standard', 'async', 'expects']);

/**
 * Serializes the structure of `schema`: its fields, types, options, defaults, limits and patterns. It omits
 * the code of custom checks and transformations.
 */
export function describeSchema(schema: GenericSchema): string {
  return JSON.stringify(schema, (key, value: unknown) => {
    if (DERIVED_KEYS.has(key)) return undefined;
    if (value instanceof RegExp) return String(value);
    // A pipeline repeats the properties of its first item.
    return value instanceof Object && 'pipe' in value ? value.pipe : value;
  });
}
