import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DocumentStatusIndicator } from '../../../components/DocumentItem';
import { ActionButton, ListItem, ListSection } from '../../../components/ui';
import {
  useConfirmSettlement,
  usePrepareCertificate,
  usePrepareFinalPay,
} from '../../../services/exits.service';
import { showSuccessToast } from '../../../utils/toast';
import { RunItem } from '../payroll/RunItem';

function useOpenCertificate(employeeId) {
  const navigation = useNavigation();
  const prepareCertificate = usePrepareCertificate(employeeId);
  return () =>
    prepareCertificate.mutate(undefined, {
      onSuccess: ({ id }) => navigation.navigate('Document', { documentId: id }),
    });
}

export function ExitRecords({ exit: { employeeId, status, isClosed, finalPayRun, certificateStatus } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCertificate = useOpenCertificate(employeeId);
  const isCertificateScheduled = certificateStatus === 'draft' && status !== 'left' && !isClosed;
  return (
    <>
      {finalPayRun && (
        <ListSection title={t('exits.finalPay')} note={t('exits.finalPayNote')}>
          <RunItem
            run={finalPayRun}
            onPress={() => navigation.navigate('PayrollRun', { runId: finalPayRun.id })}
          />
        </ListSection>
      )}
      <ListSection note={isCertificateScheduled && t('exits.certificateNote')}>
        <ListItem
          icon="file-text"
          title={t('exits.certificate')}
          status={certificateStatus && <DocumentStatusIndicator status={certificateStatus} />}
          onPress={openCertificate}
        />
      </ListSection>
    </>
  );
}

/** The button for the first step that is still open. */
export function NextStepAction({ exit: { employeeId, stage, settlement, finalPayRun } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSettlement = useConfirmSettlement(employeeId);
  const prepareFinalPay = usePrepareFinalPay(employeeId);
  const openCertificate = useOpenCertificate(employeeId);
  const openRun = run => navigation.navigate('PayrollRun', { runId: run.id });
  const showFinalPay = run => (run ? openRun(run) : showSuccessToast(t('exits.nothingToPay')));

  if (stage === 'settlement') {
    return (
      <ActionButton
        label={t('exits.confirmAmount', { amount: formatYuan(settlement.total) })}
        isLoading={confirmSettlement.isPending}
        onPress={() => confirmSettlement.mutate(settlement.inputs)}
      />
    );
  }
  if (stage === 'certificate') {
    return <ActionButton label={t('exits.issueCertificate')} onPress={openCertificate} />;
  }
  if (finalPayRun && finalPayRun.status !== 'paid') {
    return <ActionButton label={t('exits.openFinalPay')} onPress={() => openRun(finalPayRun)} />;
  }
  return (
    <ActionButton
      label={t('exits.calculateFinalPay')}
      isLoading={prepareFinalPay.isPending}
      onPress={() => prepareFinalPay.mutate(undefined, { onSuccess: showFinalPay })}
    />
  );
}
