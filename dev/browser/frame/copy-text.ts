/** A browser may refuse, and the text is on screen to be typed in any case. */
export function copyText(text: string): void {
  navigator.clipboard.writeText(text).catch(() => {});
}
