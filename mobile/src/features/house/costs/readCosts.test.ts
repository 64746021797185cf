import times from 'lodash/times';
import { buildTestRecord } from '../../../../../dev/fixtures/testRecords';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { calculateBalances } from '../../../domain/house/balances';
import { readCostEntries, readCostSummary } from './readCosts';

it('aggregates to the same balances as splitting each expense', async () => {
  const records = times(200, (index) =>
    buildTestRecord('expense', {
      id: `expense-${index}`,
      payerId: 'ABC'[index % 3],
      amountCents: 1 + index * 37,
      splitIds: [...'ABCDE'].slice(index % 5),
    }),
  );
  const { database, readRecords } = await createTestDatabase(records);

  const { balances } = await readCostSummary(database.orm);

  expect(balances).toEqual(calculateBalances(await readRecords('expense'), []));
});

it('returns the latest entries of both types in date order', async () => {
  const { database } = await createTestDatabase([
    buildTestRecord('repayment', { id: 'first', date: '2027-03-01' }),
    buildTestRecord('repayment', { id: 'second', date: '2027-03-02' }),
    buildTestRecord('expense', { id: 'third', date: '2027-03-03' }),
  ]);

  expect(await readCostEntries(database.orm, 2)).toMatchObject([{ id: 'third' }, { id: 'second' }]);
});
