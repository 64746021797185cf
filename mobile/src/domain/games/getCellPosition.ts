/** Converts an index in reading order to a row and a column that count from 1. */
export function getCellPosition(
  cellIndex: number,
  columnCount: number,
): { row: number; column: number } {
  return { row: Math.floor(cellIndex / columnCount) + 1, column: (cellIndex % columnCount) + 1 };
}
