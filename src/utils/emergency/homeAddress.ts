type AddressFields = { street: string; postalCode: string; city: string };

const MAX_FIELD_LENGTH = 80;
const TOO_LONG_MESSAGE = `Use ${MAX_FIELD_LENGTH} characters or fewer.`;

export function normalizeHomeAddress({ street, postalCode, city }: AddressFields): AddressFields {
  return { street: street.trim(), postalCode: postalCode.replace(/\s/g, ''), city: city.trim() };
}

/** Returns a message for each invalid field. */
export function validateHomeAddress(address: AddressFields): Partial<AddressFields> {
  const { street, postalCode, city } = normalizeHomeAddress(address);
  const errors: Partial<AddressFields> = {};
  if (street === '') errors.street = 'Enter your street and house number.';
  if (street.length > MAX_FIELD_LENGTH) errors.street = TOO_LONG_MESSAGE;
  if (!/^\d{5}$/.test(postalCode)) errors.postalCode = 'Enter the 5-digit German postal code, such as 66877.';
  if (city === '') errors.city = 'Enter your town.';
  if (city.length > MAX_FIELD_LENGTH) errors.city = TOO_LONG_MESSAGE;
  if (/^APO\b/i.test(city)) errors.city = 'An ambulance can’t find an APO address. Enter your German town.';
  return errors;
}
