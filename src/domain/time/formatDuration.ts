function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a non-negative whole `durationSec` as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padToTwoDigits(durationSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
