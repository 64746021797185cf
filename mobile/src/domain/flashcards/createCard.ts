import type { Card } from '../records/records';
import type { LocalDate } from '../time/localDate';

const INITIAL_EASE = 2.5;

export type CardText = Pick<Card, 'front' | 'back'>;

/** Trims both sides and composes their accents, which `buildSearchPatterns` relies on. */
export function normalizeCardText({ front, back }: CardText): CardText {
  return { front: front.trim().normalize('NFC'), back: back.trim().normalize('NFC') };
}

/** Returns a card that has never been reviewed. */
export function createCard(
  { id, deckId, ...text }: Pick<Card, 'id' | 'deckId'> & CardText,
  today: LocalDate,
): Card {
  return {
    id,
    deckId,
    ...normalizeCardText(text),
    intervalDays: 0,
    ease: INITIAL_EASE,
    dueOn: today,
    firstReviewedOn: null,
  };
}
