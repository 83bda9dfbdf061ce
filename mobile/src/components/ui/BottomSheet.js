import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ContentScrollView } from './ContentScrollView';
import { IconAction } from './IconAction';
import { SheetPortal } from './SheetPortal';

/** Mount it only while it is open. Pass `isScrollable={false}` when the content is a PagedList. */
export function BottomSheet({ title, footer, onClose, isScrollable = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <SheetPortal onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-backdrop">
        <Pressable accessible={false} focusable={false} onPress={onClose} className="min-h-[12%] flex-1" />
        <View
          className={`shrink rounded-t-2xl bg-page ${isScrollable ? '' : 'h-[80%]'}`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2">
            <AppText role="heading" variant="title" className="flex-1">
              {title}
            </AppText>
            <IconAction icon="x" label={t('common.close')} color="secondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ContentScrollView contentClassName="gap-4 px-4 pb-4">{children}</ContentScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetPortal>
  );
}
