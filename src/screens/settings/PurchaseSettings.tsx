export function PurchaseSettings(): null {
  return null;
}
