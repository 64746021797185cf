export function FocusTile(): null {
  return null;
}
