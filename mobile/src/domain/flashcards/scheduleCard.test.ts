import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import { createCard } from './createCard';
import { scheduleCard } from './scheduleCard';

const today = '2027-03-10';
const newCard = createCard({ id: 'card', deckId: 'deck', front: 'chat', back: 'cat' }, today);

function buildReviewedCard(intervalDays: number, ease: number) {
  return buildEntity('card', { intervalDays, ease, firstReviewedOn: '2027-02-01' });
}

describe('a new card', () => {
  it.each([
    ['again', 1],
    ['hard', 1],
    ['good', 1],
    ['easy', 4],
  ] as const)('rated %s gets an interval of %i days', (rating, expectedDays) => {
    expect(scheduleCard(newCard, rating, today).intervalDays).toBe(expectedDays);
  });

  it('rated good twice is due after 1 day, then after 3', () => {
    const firstSchedule = scheduleCard(newCard, 'good', today);
    const secondSchedule = scheduleCard(firstSchedule, 'good', firstSchedule.dueOn);

    expect([firstSchedule.dueOn, secondSchedule.dueOn]).toEqual(['2027-03-11', '2027-03-14']);
  });

  it('records the date of its first review', () => {
    expect(scheduleCard(newCard, 'again', today).firstReviewedOn).toBe(today);
  });
});

describe('a reviewed card', () => {
  it.each([
    ['again', 1, 2.5],
    ['hard', 4, 2.35],
    ['good', 8, 2.5],
    ['easy', 10, 2.65],
  ] as const)('with interval 3 and ease 2.5, rated %s, gets %i and %d', (rating, days, ease) => {
    expect(scheduleCard(buildReviewedCard(3, 2.5), rating, today)).toMatchObject({
      intervalDays: days,
      ease,
    });
  });

  it('multiplies 25 by 2.2 without a floating-point error', () => {
    expect(scheduleCard(buildReviewedCard(25, 2.2), 'good', today).intervalDays).toBe(55);
  });

  it.each([1.3, 1.4])('with ease %d, rated hard, stops at ease 1.3', (ease) => {
    expect(scheduleCard(buildReviewedCard(3, ease), 'hard', today).ease).toBe(1.3);
  });

  it('keeps the date of its first review', () => {
    expect(scheduleCard(buildReviewedCard(3, 2.5), 'good', today).firstReviewedOn).toBe(
      '2027-02-01',
    );
  });

  it('stays within the limits that the server accepts', () => {
    const { intervalDays, ease } = FIELD_LIMITS.card;
    const card = buildReviewedCard(intervalDays.maximum, ease.maximum);

    expect(scheduleCard(card, 'easy', today)).toMatchObject({
      intervalDays: intervalDays.maximum,
      ease: ease.maximum,
    });
  });
});
