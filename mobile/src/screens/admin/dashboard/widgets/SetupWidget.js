import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavigationItem } from '../../../../components/NavigationItem';
import {
  AppText,
  ListItem,
  ListSection,
  ProgressIndicator,
  StatusIndicator,
} from '../../../../components/ui';
import { useSession } from '../../../../context/SessionContext';

const MAX_LISTED_STEPS = 3;
const ADMIN_STEPS = ['attendanceRule', 'contributionRates'];

const STEP_TARGETS = {
  department: { screen: 'PeopleTab', params: { view: 'organization' } },
  attendanceRule: { screen: 'AttendanceRules' },
  employee: { screen: 'PeopleTab', params: { view: 'directory' } },
  ruleAssignment: { screen: 'AttendanceRuleAssignment' },
  invitation: { screen: 'DepartmentInvitation' },
  clockIn: { screen: 'DailyAttendance' },
  contributionRates: { screen: 'ContributionRates' },
  payrollRun: { screen: 'PayrollRuns' },
  payment: { screen: 'PayrollRuns' },
};

function StepItem({ step, isDone }) {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const title = t(`dashboard.setup.${step}.title`);
  if (!isDone && !isAdmin && ADMIN_STEPS.includes(step)) {
    return <ListItem icon="circle" title={title} subtitle={t('dashboard.setup.adminOnly')} />;
  }
  return (
    <NavigationItem
      icon={isDone ? 'check-circle' : 'circle'}
      title={title}
      subtitle={!isDone && t(`dashboard.setup.${step}.hint`)}
      status={isDone && <StatusIndicator label={t('dashboard.setup.done')} color="success" />}
      {...STEP_TARGETS[step]}
    />
  );
}

/** Lists the next steps of a new company, and renders nothing once all are done. */
export function SetupWidget({ title, data: steps }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const openSteps = steps.filter(({ isDone }) => !isDone);
  if (openSteps.length === 0) {
    return null;
  }
  const doneCount = steps.length - openSteps.length;
  const progressText = t('dashboard.setup.progress', { doneCount, stepCount: steps.length });
  const listedSteps = isExpanded ? steps : openSteps.slice(0, MAX_LISTED_STEPS);
  const toggleAction = {
    label: isExpanded ? t('dashboard.setup.showNext') : t('dashboard.setup.showAll'),
    onPress: () => setExpanded(!isExpanded),
  };
  return (
    <ListSection title={title} action={toggleAction}>
      <View className="gap-2 px-4 py-3">
        <AppText variant="footnote" color="secondary">
          {progressText}
        </AppText>
        <ProgressIndicator progress={doneCount / steps.length} label={progressText} />
      </View>
      {listedSteps.map(({ step, isDone }) => (
        <StepItem key={step} step={step} isDone={isDone} />
      ))}
    </ListSection>
  );
}
