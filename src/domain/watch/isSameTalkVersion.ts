import type { TalkVersion } from './WatchMessage';

export function isSameTalkVersion(first: TalkVersion, second: TalkVersion): boolean {
  return first.talkId === second.talkId && first.version === second.version;
}
