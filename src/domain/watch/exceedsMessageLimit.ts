const MAX_MESSAGE_BYTES = 64_000;

export function exceedsMessageLimit(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_MESSAGE_BYTES;
}
