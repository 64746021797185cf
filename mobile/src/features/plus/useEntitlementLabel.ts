export function useEntitlementLabel(): string {
  return '';
}
