/** Without case or accents. */
export function plainLetters(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/**
 * Each name once, with "zone 2" ahead of "zone 10". Not by `Intl.Collator`, with which Hermes on
 * Android calls into Java for every comparison.
 */
export function inNameOrder(names: readonly string[]): string[] {
  return [...new Set(names)]
    .map((name) => ({
      name,
      key: plainLetters(name).replace(/\d+/g, (digits) => digits.padStart(10, "0")),
    }))
    .sort((one, other) => (one.key < other.key ? -1 : 1))
    .map(({ name }) => name);
}
