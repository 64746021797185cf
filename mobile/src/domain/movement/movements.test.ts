import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { groupMovementsByWeek, isValidMinutesText, sumMinutesByKind } from './movements';

describe('isValidMinutesText', () => {
  it.each(['1', '22', '1440'])('accepts %j', (text) => {
    expect(isValidMinutesText(text)).toBe(true);
  });

  it.each(['', '0', '1441', '-5', '2.5', '1e2'])('rejects %j', (text) => {
    expect(isValidMinutesText(text)).toBe(false);
  });
});

describe('sumMinutesByKind', () => {
  it('sorts totals by descending minutes', () => {
    const totals = sumMinutesByKind([
      buildEntity('movement', { kind: 'walk', minutes: 30 }),
      buildEntity('movement', { kind: 'run', minutes: 20 }),
      buildEntity('movement', { kind: 'run', minutes: 25 }),
    ]);

    expect(totals).toEqual([
      { kind: 'run', minutes: 45 },
      { kind: 'walk', minutes: 30 },
    ]);
  });

  it('counts an unknown kind as other', () => {
    expect(sumMinutesByKind([buildEntity('movement', { kind: 'rowing' })])).toMatchObject([
      { kind: 'other' },
    ]);
  });
});

describe('groupMovementsByWeek', () => {
  it.each([
    [1, ['2027-03-08', '2027-03-01']],
    [7, ['2027-03-07']],
  ])(
    'groups a Monday and the Sunday before it for firstWeekday %i',
    (firstWeekday, expectedStarts) => {
      const movements = ['2027-03-08', '2027-03-07'].map((date) =>
        buildEntity('movement', { date }),
      );

      const groups = groupMovementsByWeek(movements, firstWeekday);

      expect(groups.map(({ week }) => week.start)).toEqual(expectedStarts);
    },
  );
});
