/** `Market: 50M` gives a quantity, unless all of the surrounding `text` is upper case. */
export function isMillions(timeText: string, text: string): boolean {
  return timeText.endsWith('M') && /\d ?M$/.test(timeText) && /[a-z]/.test(text);
}
