const MAX_KEY_COUNT = 64;
const MAX_ITEM_COUNT = 1_000;
const MAX_DEPTH = 16;

const QUOTATION_MARK = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const OBJECT_START = '{'.charCodeAt(0);
const OBJECT_END = '}'.charCodeAt(0);
const ARRAY_START = '['.charCodeAt(0);
const ARRAY_END = ']'.charCodeAt(0);

interface Container {
  type: 'object' | 'array';
  memberCount: number;
  maxMemberCount: number;
}

/** Returns the index of the quotation mark that closes the string at `startIndex`. */
function findStringEnd(json: Uint8Array, startIndex: number): number {
  let index = startIndex + 1;
  while (index < json.length && json[index] !== QUOTATION_MARK) {
    index += json[index] === BACKSLASH ? 2 : 1;
  }
  return index;
}

/**
 * Describes the first limit that the structure of the UTF-8 text `json` exceeds. It runs before
 * `JSON.parse`, which alone blocks the process for 100 ms on 2 MiB of distinct keys.
 */
export function findJsonLimitError(json: Uint8Array): string | undefined {
  const containers: Container[] = [];
  for (let index = 0; index < json.length; index += 1) {
    switch (json[index]) {
      case QUOTATION_MARK:
        index = findStringEnd(json, index);
        break;
      case OBJECT_START:
        containers.push({ type: 'object', memberCount: 1, maxMemberCount: MAX_KEY_COUNT });
        break;
      case ARRAY_START:
        containers.push({ type: 'array', memberCount: 1, maxMemberCount: MAX_ITEM_COUNT });
        break;
      case OBJECT_END:
      case ARRAY_END:
        containers.pop();
        break;
      case COMMA: {
        const container = containers.at(-1);
        if (!container) break;
        container.memberCount += 1;
        if (container.memberCount > container.maxMemberCount) {
          return `JSON ${container.type} exceeds ${container.maxMemberCount} members at byte ${index}`;
        }
      }
    }
    if (containers.length > MAX_DEPTH)
      return `JSON nesting exceeds ${MAX_DEPTH} levels at byte ${index}`;
  }
  return undefined;
}
