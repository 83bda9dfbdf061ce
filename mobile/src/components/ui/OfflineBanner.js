import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../context/ConnectionContext';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

export function OfflineBanner() {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  if (isOnline) {
    return null;
  }
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2"
    >
      <OutlineIcon name="wifi-off" size={14} color="warning" />
      <AppText variant="footnote" color="warning">
        {t('common.offlineBanner')}
      </AppText>
    </View>
  );
}
