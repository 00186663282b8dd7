export function SpeakersScreen(): null {
  return null;
}
