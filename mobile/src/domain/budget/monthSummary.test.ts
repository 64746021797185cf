import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { calculateLimitStatus, getDefaultEntryDate, summarizeEntries } from './monthSummary';

const month = { start: '2027-03-01', end: '2027-03-31' };

describe('summarizeEntries', () => {
  it('sorts category totals by descending amount', () => {
    const { spending } = summarizeEntries([
      buildEntity('budgetEntry', { category: 'travel', amountCents: 500 }),
      buildEntity('budgetEntry', { category: 'food', amountCents: 300 }),
      buildEntity('budgetEntry', { category: 'food', amountCents: 400 }),
    ]);

    expect(spending.categories).toEqual([
      { category: 'food', amountCents: 700 },
      { category: 'travel', amountCents: 500 },
    ]);
  });

  it('totals income apart from spending', () => {
    const summary = summarizeEntries([
      buildEntity('budgetEntry', { category: 'other', amountCents: 500 }),
      buildEntity('budgetEntry', { category: 'other', amountCents: 3000, isIncome: true }),
    ]);

    expect(summary).toMatchObject({ spending: { totalCents: 500 }, income: { totalCents: 3000 } });
  });

  it('counts an unknown category as other', () => {
    const { spending } = summarizeEntries([buildEntity('budgetEntry', { category: 'pets' })]);

    expect(spending.categories).toMatchObject([{ category: 'other' }]);
  });
});

describe('calculateLimitStatus', () => {
  const input = { limitCents: 35_000, spentCents: 13_760, month, today: '2027-03-10' };

  it.each([
    ['2027-02-20', 685],
    ['2027-03-10', 965],
    ['2027-03-31', 21_240],
    ['2027-04-01', null],
  ])('on %s returns dailyCents %p', (today, expectedCents) => {
    expect(calculateLimitStatus({ ...input, today }).dailyCents).toBe(expectedCents);
  });

  it('stays under 100 percent while a cent remains', () => {
    expect(calculateLimitStatus({ ...input, spentCents: 34_999 }).usedPercent).toBe(99);
  });

  it('returns a negative remainder above the limit', () => {
    expect(calculateLimitStatus({ ...input, spentCents: 38_500 })).toEqual({
      remainingCents: -3500,
      usedPercent: 110,
      dailyCents: null,
    });
  });
});

describe('getDefaultEntryDate', () => {
  it.each([
    ['2027-02-20', '2027-03-01'],
    ['2027-03-10', '2027-03-10'],
    ['2027-04-02', '2027-03-31'],
  ])('on %s returns %s', (today, expectedDate) => {
    expect(getDefaultEntryDate(month, today)).toBe(expectedDate);
  });
});
