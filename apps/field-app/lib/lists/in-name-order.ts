const { compare } = new Intl.Collator("en", { numeric: true });

/** Each name once, with "zone 2" ahead of "zone 10". */
export function inNameOrder(names: readonly string[]): string[] {
  return [...new Set(names)].sort(compare);
}
