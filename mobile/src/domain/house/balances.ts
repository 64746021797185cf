import sortBy from 'lodash/sortBy';
import type { Expense, Repayment } from '../records/records';

export type ExpenseSplit = Pick<Expense, 'payerId' | 'amountCents' | 'splitIds'>;
export type Transfer = Pick<Repayment, 'payerId' | 'recipientId' | 'amountCents'>;

/** Cents by member id: positive for a creditor and negative for a debtor. */
export type Balances = Record<string, number>;

/** Shares round down. The payer bears `remainderCents`, also when not in `splitIds`. */
export function splitAmount({ amountCents, splitIds }: Omit<ExpenseSplit, 'payerId'>): {
  shareCents: number;
  remainderCents: number;
} {
  return {
    shareCents: Math.floor(amountCents / splitIds.length),
    remainderCents: amountCents % splitIds.length,
  };
}

export function calculateBalances(expenses: ExpenseSplit[], repayments: Transfer[]): Balances {
  const balances: Balances = {};

  function applyTransfer({ payerId, recipientId, amountCents }: Transfer): void {
    balances[payerId] = (balances[payerId] ?? 0) + amountCents;
    balances[recipientId] = (balances[recipientId] ?? 0) - amountCents;
  }

  for (const expense of expenses) {
    const { shareCents } = splitAmount(expense);
    for (const recipientId of expense.splitIds) {
      applyTransfer({ payerId: expense.payerId, recipientId, amountCents: shareCents });
    }
  }
  repayments.forEach(applyTransfer);
  return balances;
}

/**
 * Returns transfers that bring every balance to zero, fewer than there are members. Members are
 * matched in id order, not by amount, so that paying one suggestion leaves the others unchanged.
 */
export function suggestRepayments(balances: Balances): Transfer[] {
  const members = sortBy(
    Object.entries(balances).map(([id, balanceCents]) => ({ id, balanceCents })),
    'id',
  );
  const transfers: Transfer[] = [];
  for (const payer of members) {
    for (const recipient of members) {
      const amountCents = Math.min(-payer.balanceCents, recipient.balanceCents);
      if (amountCents <= 0) continue;
      transfers.push({ payerId: payer.id, recipientId: recipient.id, amountCents });
      payer.balanceCents += amountCents;
      recipient.balanceCents -= amountCents;
    }
  }
  return transfers;
}
