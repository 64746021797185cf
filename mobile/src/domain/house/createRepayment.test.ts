import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { createRepayment } from './createRepayment';

const { fields } = buildTestRecord('repayment');

it('derives one id when two devices record a suggestion on different dates', () => {
  const laterRepayment = createRepayment({ ...fields, date: '2027-03-11' }, []);

  expect(laterRepayment.id).toBe(createRepayment(fields, []).id);
});

it('does not reuse the id of an earlier repayment of the same amount', () => {
  const { id } = createRepayment(fields, []);

  expect(createRepayment(fields, [id]).id).not.toBe(id);
});

it('caps the amount at the limit that the server accepts', () => {
  expect(createRepayment({ ...fields, amountCents: 15_000_000 }, []).amountCents).toBe(9_999_900);
});
