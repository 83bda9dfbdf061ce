import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const hasPreviousScreen = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== route.key,
  );
  // Both sides have the same width, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState();
  return (
    <View className="border-b-hairline border-line bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-12 flex-row items-center px-1">
        <View className="min-w-11 flex-row" style={{ width: actionsWidth }}>
          {hasPreviousScreen && (
            <IconAction icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
        </View>
        <AppText role="heading" variant="title" numberOfLines={2} className="flex-1 py-1 text-center">
          {title}
        </AppText>
        <View
          className="min-w-11 flex-row"
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}
