export function FlashcardsTile(): null {
  return null;
}
