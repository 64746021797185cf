export function MovementTile(): null {
  return null;
}
