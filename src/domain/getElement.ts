/** Returns `elements[index]` for an `index` that an invariant keeps in range. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index (${index}) is outside an array of length ${elements.length}`);
  }
  return element;
}
