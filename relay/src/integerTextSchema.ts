import * as v from 'valibot';

/** Parses decimal digits, as found in a URL or an environment variable. */
export function createIntegerTextSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  const message = `expected an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(message),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}
