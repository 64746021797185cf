export function GradesTile(): null {
  return null;
}
