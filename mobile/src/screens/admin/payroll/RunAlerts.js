import { addMonths, getMonth, getYear } from '@lingban/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useToday } from '../../../utils/useToday';
import { PayDateSheet } from './PayDateSheet';
import { VoidRunSheet } from './VoidRunSheet';

function TaxYearAlert({ run }) {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const [isVoiding, setVoiding] = useState(false);
  return (
    <>
      <InlineAlert
        color="warning"
        message={t('payroll.taxYearChanged', { year: getYear(run.payDate) })}
        action={isAdmin && { label: t('payroll.void.action'), onPress: () => setVoiding(true) }}
      />
      {isVoiding && <VoidRunSheet run={run} onClose={() => setVoiding(false)} />}
    </>
  );
}

function PayDateAlert({ run }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <InlineAlert
        color="warning"
        message={t('payroll.payDatePassed', { date: formatDate(run.payDate) })}
        action={{ label: t('payroll.changePayDate'), onPress: () => setEditing(true) }}
      />
      {isEditing && <PayDateSheet run={run} onClose={() => setEditing(false)} />}
    </>
  );
}

/** The earlier pay that a regular draft does not include. */
function OmissionAlerts({ run: { month, previousRunMonth, omittedItemCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const expectedMonth = previousRunMonth ? addMonths(previousRunMonth, 1) : month;
  return (
    <>
      {expectedMonth < month && (
        <InlineAlert
          color="warning"
          message={t('payroll.skippedMonth', { month: formatMonth(expectedMonth) })}
          action={{
            label: t('payroll.newRun'),
            onPress: () => navigation.navigate('PayrollRunForm', { month: expectedMonth }),
          }}
        />
      )}
      {omittedItemCount > 0 && (
        <InlineAlert
          color="warning"
          message={t('payroll.omittedItems', { count: omittedItemCount })}
          action={{
            label: t('menu.payItems'),
            onPress: () => navigation.navigate('PayItems', { status: 'pending' }),
          }}
        />
      )}
    </>
  );
}

export function RunAlerts({ run }) {
  const { t } = useTranslation();
  const today = useToday();
  const isDraft = run.status === 'draft';
  return (
    <>
      {run.voidReason && (
        <InlineAlert color="warning" title={t('payroll.statuses.voided')} message={run.voidReason} />
      )}
      {run.status === 'approved' && getYear(run.payDate) !== getYear(today) && <TaxYearAlert run={run} />}
      {isDraft && run.lineCount === 0 && <InlineAlert message={t('payroll.lines.empty')} />}
      {isDraft && run.taxMonth < getMonth(today) && <PayDateAlert run={run} />}
      {isDraft && run.kind === 'regular' && <OmissionAlerts run={run} />}
    </>
  );
}
