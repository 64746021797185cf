import { FIELD_LIMITS } from '../records/fieldRules.generated';
import type { Repayment } from '../records/records';

/**
 * Creates the repayment for a suggestion. Its id derives from the suggestion, so a payer and a
 * recipient who both mark it paid offline make one record. The amount is capped at the field's limit.
 */
export function createRepayment(fields: Omit<Repayment, 'id'>, existingIds: string[]): Repayment {
  const amountCents = Math.min(fields.amountCents, FIELD_LIMITS.repayment.amountCents.maximum);
  const idPrefix = `${fields.payerId}_${fields.recipientId}_${amountCents}_`;
  let index = 0;
  while (existingIds.includes(idPrefix + index)) index += 1;
  return { ...fields, id: idPrefix + index, amountCents };
}
