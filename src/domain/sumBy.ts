export function sumBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): number {
  return elements.reduce((total, element) => total + getValue(element), 0);
}
