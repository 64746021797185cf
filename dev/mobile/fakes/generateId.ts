// Module state, so that two fake devices in one test never produce the same id.
let idCount = 0;

/** Returns ascending UUIDv7 values that sort after every fixture id. */
export function generateFakeId(): string {
  idCount += 1;
  return `01900000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}
