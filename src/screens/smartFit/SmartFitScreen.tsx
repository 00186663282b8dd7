export function SmartFitScreen(): null {
  return null;
}
