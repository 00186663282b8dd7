import { isSameName } from './isSameName';

/** Returns a default name, such as "Section 3" for `position` 3. */
export type NameFormatter = (position: number) => string;

/** Returns the default name of an element appended to `elements`, skipping names in use. */
export function getUnusedName(
  elements: readonly { name: string }[],
  formatName: NameFormatter,
): string {
  let position = elements.length + 1;
  while (elements.some(({ name }) => isSameName(name, formatName(position)))) position += 1;
  return formatName(position);
}
