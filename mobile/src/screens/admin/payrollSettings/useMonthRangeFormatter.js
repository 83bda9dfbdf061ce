import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';

export function useMonthRangeFormatter() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return function formatMonthRange(fromMonth, toMonth) {
    const from = formatMonth(fromMonth);
    return toMonth
      ? t('payrollSettings.monthRange', { from, to: formatMonth(toMonth) })
      : t('payrollSettings.startingFrom', { from });
  };
}
