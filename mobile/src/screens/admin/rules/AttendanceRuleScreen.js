import { formatPosition } from '@lingban/domain/sites/coordinates';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  IconAction,
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
  useConfirmation,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAttendanceRule, useDeleteAttendanceRule } from '../../../services/attendanceRules.service';
import { useToday } from '../../../utils/useToday';
import { useTemplateOptions } from './useTemplateOptions';

function HoursSection({ rule }) {
  const { t } = useTranslation();
  const { formatDuration, formatShiftHours } = useFormatters();
  const defaultShift = useTemplateOptions().find(option => option.value === rule.defaultShiftTemplateId);
  return (
    <ListSection title={t('scheduling.rules.hours')} note={t(`scheduling.systemHints.${rule.system}`)}>
      <ListItem title={t('scheduling.rules.system')} value={t(`scheduling.systems.${rule.system}`)} />
      {rule.system === 'flexible' ? (
        <ListItem
          title={t('scheduling.rules.coreHours')}
          value={
            rule.coreStart ? formatShiftHours({ start: rule.coreStart, end: rule.coreEnd }) : t('common.none')
          }
        />
      ) : (
        <ListItem
          title={t('scheduling.rules.defaultShift')}
          value={rule.defaultShiftTemplateId ? defaultShift?.label : t('scheduling.rules.rostered')}
        />
      )}
      <ListItem
        title={t('scheduling.rules.dailyHours')}
        value={formatDuration(Math.round(rule.dailyHours * 60))}
      />
      {rule.system === 'comprehensive' && (
        <ListItem
          title={t('scheduling.rules.period')}
          value={t('scheduling.monthCount', { count: rule.periodMonths })}
        />
      )}
      <ListItem
        title={t('scheduling.rules.grace')}
        value={t('scheduling.minutes', { minutes: rule.graceMin })}
      />
      {rule.breakMin > 0 && (
        <ListItem title={t('scheduling.rules.break')} value={formatDuration(rule.breakMin)} />
      )}
    </ListSection>
  );
}

function RuleDetails({ rule }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const today = useToday();
  return (
    <>
      {rule.effectiveFrom > today && (
        <InlineAlert message={t('scheduling.effectiveFrom', { date: formatMonthDay(rule.effectiveFrom) })} />
      )}
      <ListSection note={rule.employeeCount === 0 && t('scheduling.rules.unassigned')}>
        <ListItem
          title={t('scheduling.rules.appliesTo')}
          value={t('scheduling.peopleCount', { count: rule.employeeCount })}
        />
      </ListSection>
      <HoursSection rule={rule} />
      <ListSection title={t('scheduling.rules.sites')}>
        {rule.sites.map((site, index) => (
          <ListItem
            key={index}
            icon="map-pin"
            title={site.name ?? t('scheduling.rules.siteNumber', { number: index + 1 })}
            subtitle={formatPosition(site)}
            value={t('scheduling.rules.withinRadius', { radiusM: site.radiusM })}
          />
        ))}
      </ListSection>
    </>
  );
}

export function AttendanceRuleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const { isAdmin } = useSession();
  const requestConfirmation = useConfirmation();
  const ruleQuery = useAttendanceRule(ruleId);
  const deleteRule = useDeleteAttendanceRule();
  const rule = ruleQuery.data;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('scheduling.deleteTitle', { name: rule.name }),
      message: t('scheduling.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRule.mutate(ruleId, { onSuccess: () => navigation.goBack() });
    }
  }

  const actions = rule && isAdmin && (
    <>
      <IconAction icon="trash-2" label={t('common.delete')} onPress={confirmDeletion} />
      <IconAction
        icon="edit-2"
        label={t('common.edit')}
        onPress={() => navigation.navigate('AttendanceRuleForm', { rule })}
      />
    </>
  );
  const footer = rule && (
    <ActionButton
      label={t('scheduling.rules.assign')}
      onPress={() => navigation.navigate('AttendanceRuleAssignment', { attendanceRuleId: ruleId })}
    />
  );
  return (
    <ScreenLayout
      title={rule?.name ?? t('menu.attendanceRules')}
      actions={actions}
      footer={footer}
      onRefresh={ruleQuery.refetch}
    >
      <QueryBoundary query={ruleQuery}>{() => <RuleDetails rule={rule} />}</QueryBoundary>
    </ScreenLayout>
  );
}
