import fc from 'fast-check';
import sum from 'lodash/sum';
import { calculateBalances, suggestRepayments } from './balances';

const PROPERTY_OPTIONS = { seed: 1 };

const memberIdArbitrary = fc.constantFrom(...'ABCDEFGH');
const paymentShape = {
  payerId: memberIdArbitrary,
  amountCents: fc.integer({ min: 1, max: 9_999_900 }),
};
const balancesArbitrary = fc
  .tuple(
    fc.array(
      fc.record({ ...paymentShape, splitIds: fc.uniqueArray(memberIdArbitrary, { minLength: 1 }) }),
    ),
    fc.array(fc.record({ ...paymentShape, recipientId: memberIdArbitrary })),
  )
  .map(([expenses, repayments]) => ({
    balances: calculateBalances(expenses, repayments),
    applyTransfers: (transfers) => calculateBalances(expenses, [...repayments, ...transfers]),
  }));

function assertProperty(predicate) {
  fc.assert(fc.property(balancesArbitrary, predicate), PROPERTY_OPTIONS);
}

describe('calculateBalances', () => {
  it('gives the payer a share of 2.03 when 10.03 is split between 5', () => {
    const expense = { payerId: 'A', amountCents: 1003, splitIds: [...'ABCDE'] };

    expect(calculateBalances([expense], [])).toEqual({
      A: 1003 - 203,
      B: -200,
      C: -200,
      D: -200,
      E: -200,
    });
  });

  it('leaves the remainder with a payer who is not in the split', () => {
    const expense = { payerId: 'A', amountCents: 1000, splitIds: [...'BCD'] };

    expect(calculateBalances([expense], [])).toEqual({ A: 999, B: -333, C: -333, D: -333 });
  });

  it('subtracts a partial repayment from the debt', () => {
    const expense = { payerId: 'A', amountCents: 1000, splitIds: [...'AB'] };
    const repayment = { payerId: 'B', recipientId: 'A', amountCents: 200 };

    expect(calculateBalances([expense], [repayment])).toEqual({ A: 300, B: -300 });
  });

  it('returns balances that sum to zero', () => {
    assertProperty(({ balances }) => {
      expect(sum(Object.values(balances))).toBe(0);
    });
  });
});

describe('suggestRepayments', () => {
  it('brings every balance to zero', () => {
    assertProperty(({ balances, applyTransfers }) => {
      const finalBalances = applyTransfers(suggestRepayments(balances));

      expect(Object.values(finalBalances).filter((cents) => cents !== 0)).toEqual([]);
    });
  });

  it('needs fewer transfers than there are unsettled members', () => {
    assertProperty(({ balances }) => {
      const unsettledCount = Object.values(balances).filter((cents) => cents !== 0).length;

      expect(suggestRepayments(balances).length).toBeLessThan(Math.max(1, unsettledCount));
    });
  });

  it('keeps the other suggestions when one is paid', () => {
    assertProperty(({ balances, applyTransfers }) => {
      const transfers = suggestRepayments(balances);

      for (const paidTransfer of transfers) {
        expect(suggestRepayments(applyTransfers([paidTransfer]))).toEqual(
          transfers.filter((transfer) => transfer !== paidTransfer),
        );
      }
    });
  });
});
