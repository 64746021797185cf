export function EntitlementRefresher(): null {
  return null;
}
