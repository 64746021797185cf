export function MealsTile(): null {
  return null;
}
