import uniq from 'lodash/uniq';
import type { CardText } from '../../flashcards/createCard';

const OPENING_PATTERN = /\{\{c(\d+)::/gi;

/** A deletion with no other deletion inside it. */
const INNERMOST_PATTERN = /\{\{c(\d+)::((?:(?!\{\{c\d+::)[\s\S])*?)\}\}/gi;

export function hasCloze(text: string): boolean {
  return text.includes('{{') && text.search(INNERMOST_PATTERN) !== -1;
}

function createClozeCard(text: string, hiddenNumber: number, extra: string): CardText {
  const answers: string[] = [];
  let front = text;
  while (hasCloze(front)) {
    front = front.replace(INNERMOST_PATTERN, (_match, number: string, content: string) => {
      const [answer = '', hint] = content.split('::');
      if (Number(number) !== hiddenNumber) return answer;
      answers.push(answer);
      return `[${hint || '…'}]`;
    });
  }
  return { front, back: `${answers.join(', ')}\n\n${extra}` };
}

/** Returns a card for each number among Anki's `{{c1::answer::hint}}` deletions in `text`. */
export function expandCloze(text: string, extra: string): CardText[] {
  const numbers = uniq([...text.matchAll(OPENING_PATTERN)].map(([, number]) => Number(number)));
  return numbers.map((number) => createClozeCard(text, number, extra));
}
