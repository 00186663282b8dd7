import { DEFAULT_WATCH_HAPTIC_PATTERNS, type WatchHapticPatterns } from './WatchHapticPatterns';
import type { TalkVersion } from './WatchMessage';

/** A watch that is or once was selected. The phone exchanges messages with no other watch. */
export type KnownWatch = {
  id: string;
  isSelected: boolean;
  /** False from a change on the phone until a `status` shows that the watch has all of it. */
  isInSync: boolean;
  /** The talks in the watch's last `status`. */
  talks: TalkVersion[];
};

/** Holds no talk content, and outlives "Delete all data" so that the wipe can be delivered. */
export type WatchSyncRecord = {
  revision: number;
  wipeRevision: number;
  watches: KnownWatch[];
  hapticPatterns: WatchHapticPatterns;
};

export const EMPTY_WATCH_SYNC_RECORD: WatchSyncRecord = {
  revision: 0,
  wipeRevision: 0,
  watches: [],
  hapticPatterns: DEFAULT_WATCH_HAPTIC_PATTERNS,
};
