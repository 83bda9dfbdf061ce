import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { NameBadge, StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

export function JoinerItem({ checklist: { employeeId, name, jobTitle, hireDate, openSteps }, screen }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const firstDayText = t('onboarding.firstDayOn', { date: formatMonthDay(hireDate) });
  const status =
    openSteps.length === 0 ? (
      <StatusIndicator label={t('onboarding.complete')} color="success" />
    ) : (
      <StatusIndicator
        label={t('onboarding.openStepCount', { stepCount: openSteps.length })}
        color="warning"
      />
    );
  return (
    <NavigationItem
      leading={<NameBadge name={name} />}
      title={name}
      subtitle={[jobTitle, firstDayText].filter(Boolean).join('\n')}
      status={status}
      screen={screen}
      params={{ employeeId }}
    />
  );
}
