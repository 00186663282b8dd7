import { z } from 'zod';
import { truncateText } from '../text/truncateText';
import { InvalidFileError } from './InvalidFileError';

const MAX_DISPLAYED_ID_LENGTH = 40;

function formatIdLocation(fieldName: string, id: string): string {
  return `${fieldName} = ${truncateText(id, MAX_DISPLAYED_ID_LENGTH)}`;
}

/** `path` is the position of `value` within the file. */
export function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  throw new InvalidFileError('invalidValue', z.core.toDotPath([...path, ...issuePath]));
}

/** Throws if two of `items` have the same id. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[],
  listName: string,
): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    if (itemsById.has(item.id)) {
      throw new InvalidFileError('duplicateId', formatIdLocation(`${listName}.id`, item.id));
    }
    itemsById.set(item.id, item);
  }
  return itemsById;
}

export function checkReference(
  id: string | null,
  itemsById: ReadonlyMap<string, unknown>,
  fieldName: string,
): void {
  if (id !== null && !itemsById.has(id)) {
    throw new InvalidFileError('brokenReference', formatIdLocation(fieldName, id));
  }
}
