export function RevisionTile(): null {
  return null;
}
