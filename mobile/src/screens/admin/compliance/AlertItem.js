import { WORKING_HOUR_KINDS } from '@lingban/domain/compliance/alerts';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, OutlineIcon, StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function AlertDeadline({ alert: { kind, dueDate, isOverdue } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!dueDate) {
    return <StatusIndicator color="danger" label={t('compliance.dueNow')} />;
  }
  const date = formatDate(dueDate);
  return isOverdue ? (
    <StatusIndicator
      color="danger"
      label={t(WORKING_HOUR_KINDS.includes(kind) ? 'compliance.exceeded' : 'compliance.wasDue', { date })}
    />
  ) : (
    <StatusIndicator color="warning" label={t('compliance.due', { date })} />
  );
}

export function AlertItem({ alert, onPress }) {
  const { t } = useTranslation();
  const title = joinDetails(alert.employeeName, t(`compliance.kinds.${alert.kind}`));
  return (
    <Pressable
      role="button"
      onPress={() => onPress(alert)}
      className="flex-row items-center gap-3 bg-surface px-4 py-3 active:bg-fill"
    >
      <View className="flex-1 gap-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="footnote" color="secondary">
          {alert.detail}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AlertDeadline alert={alert} />
          {alert.amountAtRisk && (
            <AppText variant="label">
              {t('compliance.atRisk', { amount: formatYuan(alert.amountAtRisk) })}
            </AppText>
          )}
        </View>
      </View>
      <OutlineIcon name="chevron-right" size={18} color="tertiary" />
    </Pressable>
  );
}
