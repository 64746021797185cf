export function WellbeingScreen(): null {
  return null;
}
