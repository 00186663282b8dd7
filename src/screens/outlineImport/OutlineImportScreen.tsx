export function OutlineImportScreen(): null {
  return null;
}
