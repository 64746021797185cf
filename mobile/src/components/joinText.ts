type TextPart = string | null | undefined | false;

/** Joins the non-empty parts for display: `Exam · Biology`. */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts for a screen reader. */
export function joinSpoken(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}
