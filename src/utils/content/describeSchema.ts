import type { GenericSchema } from 'valibot';

/**
 * Serializes the structure of `schema`: its fields, types, options, defaults, limits and patterns. It omits
 * the code of custom checks and transformations.
 */
export function describeSchema(schema: GenericSchema): string {
  return JSON.stringify(schema, (key, value: unknown) => {
    if (key === '~standard') return undefined;
    if (value instanceof RegExp) return String(value);
    // A pipeline repeats the properties of its first item.
    return value instanceof Object && 'pipe' in value ? value.pipe : value;
  });
}
