/** Facts on one line, without those that are missing. */
export function dotted(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
