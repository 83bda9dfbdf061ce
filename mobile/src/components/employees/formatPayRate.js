import { formatYuan } from '@lingban/domain/money';

export function formatPayRate(t, { payBasis, baseSalary }) {
  return t(`people.payRates.${payBasis}`, { amount: formatYuan(baseSalary) });
}
