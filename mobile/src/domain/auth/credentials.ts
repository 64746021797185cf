export const LOGIN_CODE_LENGTH = 6;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches typing slips before a request. The server decides what is valid. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(text);
}

/** Reads a partly typed code, a spaced one (`123 456`), or one pasted with its sentence. */
export function extractLoginCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}
