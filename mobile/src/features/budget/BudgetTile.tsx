export function BudgetTile(): null {
  return null;
}
