import { addMonths } from '@lingban/domain/dates';
import { useFormatters } from '../i18n/useFormatters';
import { PeriodSelector } from './ui';

export function MonthSelector({ month, maxMonth, onChange }) {
  const { formatMonth } = useFormatters();
  return (
    <PeriodSelector
      label={formatMonth(month)}
      hasNext={!maxMonth || month < maxMonth}
      onStep={step => onChange(addMonths(month, step))}
    />
  );
}
