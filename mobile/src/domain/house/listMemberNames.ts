/** Returns a distinct name for each member. A missing or repeated name gets the member's number. */
export function listMemberNames(displayNames: string[], fallbackName: string): string[] {
  const names = displayNames.map((name) => name.trim());
  return names.map((name, index) =>
    name && names.indexOf(name) === index ? name : `${name || fallbackName} ${index + 1}`,
  );
}
