export function GamesRow(): null {
  return null;
}
