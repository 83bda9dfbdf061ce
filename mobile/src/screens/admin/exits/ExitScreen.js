import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  InlineAlert,
  ListItem,
  ListSection,
  MetricPanel,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useEmployee } from '../../../services/employees.service';
import { useCloseExit, useExit } from '../../../services/exits.service';
import { EmploymentActions } from '../people/profile/EmploymentActions';
import { ExitItem } from './ExitItem';
import { ExitRecords, NextStepAction } from './ExitSteps';
import { SeveranceSection, UnusedLeaveSection } from './SettlementSections';

function Settlement({ exit: { settlement, suggestion, settlementStatus, isClosed }, onEdit }) {
  const { t } = useTranslation();
  const editAction = settlementStatus !== 'approved' && {
    label: t('common.edit'),
    onPress: () => onEdit(settlement.inputs),
  };
  // The agreed amounts and the local wage are HR's own figures, so they are kept.
  const currentInputs = {
    ...settlement.inputs,
    ...suggestion.inputs,
    localAverageWage: settlement.inputs.localAverageWage,
  };
  return (
    <>
      <MetricPanel
        metrics={[
          { label: t('exits.severance'), value: formatYuan(settlement.severance.amount) },
          { label: t('exits.unusedLeave'), value: formatYuan(settlement.unusedLeave.amount) },
        ]}
      />
      {settlementStatus === 'suggested' && (
        <InlineAlert message={isClosed ? t('exits.closedHint') : t('exits.suggestedHint')} />
      )}
      {settlementStatus === 'outdated' && (
        <InlineAlert
          color="warning"
          message={t('exits.outdatedHint')}
          action={{ label: t('exits.review'), onPress: () => onEdit(currentInputs) }}
        />
      )}
      <SeveranceSection settlement={settlement} action={editAction} />
      <UnusedLeaveSection settlement={settlement} action={editAction} />
    </>
  );
}

export function ExitScreen({ navigation, route }) {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const exitQuery = useExit(employeeId);
  const { data: employee } = useEmployee(employeeId);
  const closing = useConfirmedAction(useCloseExit(employeeId), {
    title: t('exits.close'),
    message: t('exits.closeMessage'),
    confirmLabel: t('common.confirm'),
  });
  const isOpen = exitQuery.data && exitQuery.data.stage !== 'complete';

  // Both a cancellation and a rehire remove the exit.
  if (exitQuery.error?.code === 'exit_not_found') {
    return (
      <ScreenLayout title={t('exits.title')}>
        <EmptyPlaceholder icon="user-check" title={t('exits.notLeaving')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('exits.title')}
      onRefresh={exitQuery.refetch}
      footer={isOpen && <NextStepAction exit={exitQuery.data} />}
    >
      <QueryBoundary query={exitQuery}>
        {exit => (
          <>
            <ListSection>
              <ExitItem exit={exit} screen="EmployeeProfile" />
            </ListSection>
            {exit.isOnPayroll ? (
              <>
                <Settlement
                  exit={exit}
                  onEdit={inputs =>
                    navigation.navigate('ExitSettlementForm', { exit, initialInputs: inputs })
                  }
                />
                <ExitRecords exit={exit} />
              </>
            ) : (
              <InlineAlert message={t('exits.notOnPayroll')} />
            )}
            {employee && <EmploymentActions employee={employee} />}
            {isOpen && (
              <ListSection>
                <ListItem
                  icon="check-circle"
                  color="accent"
                  title={t('exits.close')}
                  onPress={closing.onPress}
                />
              </ListSection>
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
