export function ShoppingTile(): null {
  return null;
}
