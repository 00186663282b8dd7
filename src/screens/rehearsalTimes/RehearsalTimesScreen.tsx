export function RehearsalTimesScreen(): null {
  return null;
}
