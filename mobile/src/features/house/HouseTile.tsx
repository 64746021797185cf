export function HouseTile(): null {
  return null;
}
