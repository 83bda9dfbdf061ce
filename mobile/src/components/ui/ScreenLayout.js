import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentScrollView } from './ContentScrollView';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen. `actions` holds up to two IconActions, `toolbar` stays under the header, and
 * `footer` holds the primary button. Pass `isScrollable={false}` when the content is a PagedList.
 */
export function ScreenLayout({ title, actions, toolbar, footer, onRefresh, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = { paddingBottom: hasTabBar ? 0 : insets.bottom };
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View className={`flex-1 ${footer ? 'bg-surface' : 'bg-page'}`} style={safeAreaStyle}>
      <ScreenHeader title={title} actions={actions} />
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        {toolbar && (
          <View className="gap-2 border-b-hairline border-line bg-surface px-4 py-2">{toolbar}</View>
        )}
        {isScrollable ? (
          <ContentScrollView contentClassName="gap-4 p-4 pb-8" refreshControl={refreshControl}>
            {children}
          </ContentScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 border-t-hairline border-line bg-surface px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
