export function RoomsTile(): null {
  return null;
}
