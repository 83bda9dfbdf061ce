import { PAYROLL_EXPORT_KINDS } from '@lingban/domain/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction, MenuSheet } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useSession } from '../../../context/SessionContext';
import { useShareDownload } from '../../../services/files.service';
import { useDeletePayrollRun } from '../../../services/payrollRuns.service';
import { PayDateSheet } from './PayDateSheet';
import { VoidRunSheet } from './VoidRunSheet';

/** The header actions of a run: its exports, and what can still be changed. */
export function RunActions({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const shareDownload = useShareDownload();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isDraft = run.status === 'draft';
  const canVoid = isAdmin && run.isVoidable;

  const deletion = useConfirmedAction(
    useDeletePayrollRun(run.id),
    {
      title: t('payroll.deleteDraft'),
      message: t('payroll.deleteDraftMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );

  const exportActions = PAYROLL_EXPORT_KINDS.map(kind => {
    const label = t(`payroll.exports.${kind}`);
    const download = { url: `/payroll-runs/${run.id}/exports/${kind}`, name: `${label} ${run.month}.xlsx` };
    return { label, icon: 'file-text', onPress: () => shareDownload.mutate(download) };
  });
  const moreActions = [
    isDraft && {
      label: t('payrollSettings.items.add'),
      icon: 'plus-circle',
      onPress: () => navigation.navigate('PayItemForm', { month: run.month }),
    },
    isDraft && {
      label: t('payroll.changePayDate'),
      icon: 'calendar',
      onPress: () => setSheetName('payDate'),
    },
    isDraft && {
      label: t('payroll.deleteDraft'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: deletion.onPress,
    },
    canVoid && {
      label: t('payroll.void.action'),
      icon: 'slash',
      isDestructive: true,
      onPress: () => setSheetName('void'),
    },
  ];

  return (
    <>
      <IconAction
        icon="share"
        label={t('common.export')}
        isDisabled={shareDownload.isPending}
        onPress={() => setSheetName('export')}
      />
      {(isDraft || canVoid) && (
        <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setSheetName('more')} />
      )}
      {sheetName === 'export' && (
        <MenuSheet title={t('common.export')} actions={exportActions} onClose={closeSheet} />
      )}
      {sheetName === 'more' && (
        <MenuSheet title={t('payroll.runTitle')} actions={moreActions} onClose={closeSheet} />
      )}
      {sheetName === 'payDate' && <PayDateSheet run={run} onClose={closeSheet} />}
      {sheetName === 'void' && <VoidRunSheet run={run} onClose={closeSheet} />}
    </>
  );
}
