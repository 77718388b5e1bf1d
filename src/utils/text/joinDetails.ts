/** Joins the non-empty parts of a row's subtitle: "Vogelweh · Usually open now". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
