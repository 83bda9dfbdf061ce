import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

export function ExitItem({ exit: { employeeId, name, exitDate, exitReason, stage }, screen }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <NavigationItem
      title={name}
      subtitle={`${t('exits.lastDay', { date: formatDate(exitDate) })}\n${t(`people.exitReasons.${exitReason}`)}`}
      status={
        <StatusIndicator
          label={t(`exits.stages.${stage}`)}
          color={stage === 'complete' ? 'success' : 'warning'}
        />
      }
      screen={screen}
      params={{ employeeId }}
    />
  );
}
