/**
 * A pay item's amount is positive, and `isDeduction` subtracts it. `taxMethod` is `wages`,
 * `annual_bonus`, `severance`, or `none` for an item that applies after tax.
 */
export const PAY_ITEM_KINDS = {
  bonus: { taxMethod: 'wages', canRecur: true },
  allowance: { taxMethod: 'wages', canRecur: true },
  commission: { taxMethod: 'wages' },
  deduction: { taxMethod: 'wages', canRecur: true, isDeduction: true },
  annual_bonus: { taxMethod: 'annual_bonus' },
  reimbursement: { taxMethod: 'none', canRecur: true },
  after_tax_deduction: { taxMethod: 'none', canRecur: true, isDeduction: true },
  severance: { taxMethod: 'severance' },
  unused_leave: { taxMethod: 'wages' },
  gig_fee: { taxMethod: 'wages' },
  referral_reward: { taxMethod: 'wages' },
};
