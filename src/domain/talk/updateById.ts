/** Applies `changes` to the element with `id`. The other elements keep their identity. */
export function updateById<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
  changes: Partial<NoInfer<Element>>,
): Element[] {
  return elements.map((element) => (element.id === id ? { ...element, ...changes } : element));
}
