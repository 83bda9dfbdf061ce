import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

/** Steps through days, weeks, months or years: `onStep` receives -1 or 1. */
export function PeriodSelector({ label, onStep, hasNext = true }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconAction icon="chevron-left" label={t('common.previous')} onPress={() => onStep(-1)} />
      <AppText variant="strong" className="flex-1 text-center">
        {label}
      </AppText>
      <IconAction
        icon="chevron-right"
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
