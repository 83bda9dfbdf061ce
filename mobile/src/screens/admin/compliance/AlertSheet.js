import { formatYuan } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton, BottomSheet, InlineAlert, ListItem, ListSection } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useConfirmProbation } from '../../../services/compliance.service';
import { showSuccessToast } from '../../../utils/toast';
import { AlertDeadline } from './AlertItem';

// These screens are read-only for HR users.
const ADMIN_MESSAGE_KEYS = {
  ContributionRates: 'compliance.ratesNeedAdmin',
  HolidayCalendar: 'compliance.calendarNeedsAdmin',
};

function ProbationAction({ alert, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useConfirmProbation(alert.employeeId);

  function handleSuccess() {
    showSuccessToast(t('compliance.probationPassed', { name: alert.employeeName }));
    onClose();
  }

  return (
    <ActionButton
      label={t('compliance.passProbation')}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: handleSuccess })}
    />
  );
}

export function AlertSheet({ alert, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { kind, employeeName, detail, rule, amountAtRisk, amountBasis, action } = alert;
  const isProbation = kind === 'probation_ending';
  const adminMessageKey = !isAdmin && ADMIN_MESSAGE_KEYS[action.screen];

  function openAction() {
    onClose();
    navigation.navigate(action.screen, action.params, { pop: true });
  }

  const footer = adminMessageKey ? (
    <InlineAlert message={t(adminMessageKey)} />
  ) : (
    <>
      {isProbation && <ProbationAction alert={alert} onClose={onClose} />}
      <ActionButton
        variant={isProbation ? 'secondary' : 'primary'}
        label={action.label}
        onPress={openAction}
      />
    </>
  );
  return (
    <BottomSheet title={t(`compliance.kinds.${kind}`)} footer={footer} onClose={onClose}>
      <ListSection>
        <ListItem title={employeeName ?? detail} subtitle={employeeName && detail} />
        <ListItem title={t('compliance.deadline')} status={<AlertDeadline alert={alert} />} />
        {amountAtRisk && (
          <ListItem
            title={t('compliance.amountAtRisk')}
            subtitle={amountBasis}
            value={formatYuan(amountAtRisk)}
          />
        )}
      </ListSection>
      <ListSection title={t('compliance.rule')} note={t('compliance.disclaimer')}>
        <ListItem title={rule} />
      </ListSection>
    </BottomSheet>
  );
}
