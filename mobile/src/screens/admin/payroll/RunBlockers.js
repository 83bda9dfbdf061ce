import { getYear } from '@lingban/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, OutlineIcon, useConfirmation } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useConfirmNegativeNets, useZeroOpeningBalances } from '../../../services/payrollRuns.service';

/** Each reason that a draft cannot be approved, followed by the actions that resolve it. */
export function RunBlockers({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const requestConfirmation = useConfirmation();
  const zeroOpeningBalances = useZeroOpeningBalances(run.id);
  const confirmNegativeNets = useConfirmNegativeNets(run.id);
  const dates = { from: run.fromDate, to: run.throughDate };

  function buildLink(textKey, screen, params) {
    return { label: t(`payroll.blockers.${textKey}`), onPress: () => navigation.navigate(screen, params) };
  }

  function buildBulkAction(textKey, mutation, count) {
    const label = t(`payroll.blockers.${textKey}`);
    async function confirmAction() {
      const message = t(`payroll.blockers.${textKey}Message`, { count });
      if (await requestConfirmation({ title: label, message, confirmLabel: t('common.confirm') })) {
        mutation.mutate({ revision: run.revision });
      }
    }
    return { label, onPress: confirmAction };
  }

  function listActions({ code, employeeCount }) {
    const lineFilter = { runId: run.id, blocker: code };
    switch (code) {
      case 'undecided_days':
        return [buildLink('decideDays', 'Approvals', { tab: 'days', ...dates })];
      case 'pending_requests':
        return [buildLink('reviewRequests', 'Approvals', { tab: 'pending', ...dates })];
      case 'missing_contribution_rates':
        return [buildLink('addRates', 'ContributionRates', { missingCity: run.citiesWithoutRates[0] })];
      case 'missing_opening_balance':
        return [
          buildLink('enterBalances', 'PayLines', lineFilter),
          buildLink('importBalances', 'OpeningBalanceImport', { taxYear: getYear(run.payDate) }),
          buildBulkAction('zeroBalances', zeroOpeningBalances, employeeCount),
        ];
      default:
        return [
          buildLink('showPeople', 'PayLines', lineFilter),
          buildBulkAction('carryForward', confirmNegativeNets, employeeCount),
        ];
    }
  }

  return run.blockers.map((blocker, index) => {
    const needsAdmin = blocker.code === 'missing_contribution_rates' && !isAdmin;
    const actions = needsAdmin ? [] : listActions(blocker);
    return (
      <ListSection key={blocker.code} title={index === 0 && t('payroll.blockers.title')}>
        <ListItem
          leading={<OutlineIcon name="alert-triangle" color="warning" />}
          title={blocker.message}
          subtitle={needsAdmin && t('payrollSettings.rates.adminOnly')}
        />
        {actions.map(({ label, onPress }) => (
          <ListItem key={label} icon="arrow-right" color="accent" title={label} onPress={onPress} />
        ))}
      </ListSection>
    );
  });
}
