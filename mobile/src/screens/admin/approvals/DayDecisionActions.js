import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, InlineAlert, useConfirmation } from '../../../components/ui';
import { useDecideDays } from '../../../services/attendance.service';
import { showSuccessToast } from '../../../utils/toast';
import { useCanReviewRecord } from '../members/managerPermissions';

const BUTTON_VARIANTS = { dock: 'secondary', pay: 'primary' };

/** Pays or docks absent and missing `days`. */
export function DayDecisionActions({ days, onDecided }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const decideDays = useDecideDays();
  const canReviewRecord = useCanReviewRecord();

  function finishDecision(result) {
    showSuccessToast(result.skippedCount > 0 ? t('approvals.days.partlySaved', result) : t('common.saved'));
    onDecided?.();
  }

  async function confirmDecision(decision) {
    const isConfirmed = await requestConfirmation({
      title: t(`approvals.days.${decision}.title`, { count: days.length }),
      message: t(`approvals.days.${decision}.message`),
      confirmLabel: t('common.confirm'),
      isDestructive: decision === 'dock',
    });
    if (isConfirmed) {
      const dayKeys = days.map(({ employeeId, date }) => ({ employeeId, date }));
      decideDays.mutate({ decision, days: dayKeys }, { onSuccess: finishDecision });
    }
  }

  if (days.length > 0 && !days.some(canReviewRecord)) {
    return <InlineAlert message={t('members.ownRecord')} />;
  }
  return (
    <View className="flex-row gap-3">
      {Object.entries(BUTTON_VARIANTS).map(([decision, variant]) => (
        <ActionButton
          key={decision}
          label={t(`approvals.days.${decision}.label`)}
          variant={variant}
          isDisabled={decideDays.isPending || days.every(day => day.decision === decision)}
          onPress={() => confirmDecision(decision)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
