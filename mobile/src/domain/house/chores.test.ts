import { buildEntity } from '../../../../dev/fixtures/testRecords';
import {
  completeChore,
  filterLatestOfSeries,
  findUpcomingChore,
  getNextAssigneeId,
} from './chores';

const TODAY = '2027-03-10';
const MEMBER_IDS = ['A', 'B', 'C'];

describe('completeChore', () => {
  it('creates no next chore without an interval', () => {
    const changes = completeChore(buildEntity('chore'), MEMBER_IDS, TODAY);

    expect(changes).toMatchObject([{ id: 'chore', fields: { done: true } }]);
  });

  it.each([
    ['bins', 'bins.1'],
    ['bins.999', 'bins.1000'],
  ])('follows the id %s with %s', (id, expectedId) => {
    const chore = buildEntity('chore', { id, repeatIntervalDays: 7 });

    expect(completeChore(chore, MEMBER_IDS, TODAY)[1].id).toBe(expectedId);
  });

  it.each([
    ['2027-03-10', 7, '2027-03-17'],
    ['2027-03-25', 7, '2027-04-01'],
    ['2027-02-15', 7, '2027-03-15'],
    ['2027-03-09', 1, '2027-03-11'],
  ])('repeats a chore due %s every %i days on %s', (dueOn, repeatIntervalDays, expectedDate) => {
    const chore = buildEntity('chore', { dueOn, repeatIntervalDays });

    expect(completeChore(chore, MEMBER_IDS, TODAY)[1].fields.dueOn).toBe(expectedDate);
  });
});

it.each([
  ['A', true, 'B'],
  ['C', true, 'A'],
  [null, true, 'A'],
  ['former', true, 'A'],
  ['B', false, 'B'],
  ['former', false, null],
])('follows assignee %s, with rotation %s, by %s', (assigneeId, rotatesAssignee, expectedId) => {
  expect(getNextAssigneeId({ assigneeId, rotatesAssignee }, MEMBER_IDS)).toBe(expectedId);
});

it('keeps the latest chore of each series', () => {
  const chores = ['bins.9', 'dishes', 'bins.10', 'bins'].map((id) => buildEntity('chore', { id }));

  expect(filterLatestOfSeries(chores).map(({ id }) => id)).toEqual(['dishes', 'bins.10']);
});

it.each([
  ['A', '2027-03-01', true],
  ['A', '2027-03-16', true],
  ['A', '2027-03-17', false],
  ['B', '2027-03-10', false],
])('treats a chore of %s due %s as upcoming for A: %s', (assigneeId, dueOn, isUpcoming) => {
  const chore = buildEntity('chore', { assigneeId, dueOn });

  expect(findUpcomingChore([chore], 'A', TODAY)).toBe(isUpcoming ? chore : undefined);
});
