/** A choice made in the address, such as `?location=denied`, kept for the life of the tab. */
export function devChoice(name: string): string | null {
  const asked = new URLSearchParams(window.location.search).get(name);
  if (asked !== null) sessionStorage.setItem(`kerbhound.${name}`, asked);
  return sessionStorage.getItem(`kerbhound.${name}`);
}
