import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { NavigationItem } from '../NavigationItem';
import { GigStatus } from './GigStatus';

export function GigTaskItem({ task, screen, amount = task.fee }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { id, title, start, end, mode, siteName, workerCount, headcount, status } = task;
  const details = joinDetails(
    formatDateRange(start, end),
    t('gigs.task.signUps', { workerCount, headcount }),
    mode === 'subcontract' && t('gigs.modes.subcontract'),
  );
  return (
    <NavigationItem
      title={title}
      subtitle={siteName ? `${details}\n${siteName}` : details}
      value={amount && formatYuan(amount)}
      status={<GigStatus kind="task" status={status} />}
      screen={screen}
      params={{ taskId: id }}
    />
  );
}
