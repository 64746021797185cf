import { FIELD_LIMITS } from '../records/fieldRules.generated';

export const JOIN_CODE_LENGTH = FIELD_LIMITS.house.joinCode.maxLength;

/** Accepts a code in any letter case with separators, or an invitation that ends in `: <code>`. */
export function parseJoinCode(text: string): string | null {
  const joinCode = text
    .slice(text.lastIndexOf(':') + 1)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return joinCode.length === JOIN_CODE_LENGTH ? joinCode : null;
}
