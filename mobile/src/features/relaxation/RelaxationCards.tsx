export function RelaxationCards(): null {
  return null;
}
