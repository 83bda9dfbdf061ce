import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/colors';

export function LoadingIndicator() {
  const { t } = useTranslation();
  return (
    <View className="py-10">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
    </View>
  );
}
