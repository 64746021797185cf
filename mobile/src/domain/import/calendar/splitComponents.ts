import { ImportError } from '../importError';
import { normalizeFileText } from '../normalizeFileText';

/** An iCalendar component with its content lines unfolded but not yet parsed. */
export type RawComponent = { name: string; lines: string[]; children: RawComponent[] };

const BOUNDARY_PATTERN = /^(BEGIN|END):\s*([\w-]+)$/i;

/**
 * Returns the children of every VCALENDAR in `text`. `ICAL.parse` rejects a whole file for one
 * invalid line, so the structure is read here and each component is parsed on its own.
 */
export function splitComponents(text: string): RawComponent[] {
  const normalizedText = normalizeFileText(text);
  const startIndex = normalizedText.search(/BEGIN:VCALENDAR/i);
  if (startIndex === -1) throw new ImportError('notCalendar');

  const unfoldedText = normalizedText.slice(startIndex).replace(/\n\n?[ \t]/g, '');
  const calendars: RawComponent[] = [];
  const stack: RawComponent[] = [];

  for (const paddedLine of unfoldedText.split('\n')) {
    const line = paddedLine.trim();
    const boundary = BOUNDARY_PATTERN.exec(line);
    if (!boundary) {
      stack.at(-1)?.lines.push(line);
      continue;
    }
    const [, keyword, name = ''] = boundary.map((part) => part.toUpperCase());
    // No component nests in itself, so BEGIN also closes a sibling whose END is missing.
    const openIndex = stack.findIndex((component) => component.name === name);
    if (openIndex !== -1) stack.length = openIndex;
    if (keyword === 'BEGIN') {
      const component = { name, lines: [], children: [] };
      (stack.at(-1)?.children ?? calendars).push(component);
      stack.push(component);
    }
  }

  if (stack.length > 0) throw new ImportError('cutOff');
  return calendars.flatMap((calendar) => calendar.children);
}
