import { countUtf8Bytes } from '../text/countUtf8Bytes';

const MAX_MESSAGE_BYTES = 64_000;

export function exceedsMessageLimit(text: string): boolean {
  return countUtf8Bytes(text) > MAX_MESSAGE_BYTES;
}
