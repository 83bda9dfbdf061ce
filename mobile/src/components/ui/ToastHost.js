import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { restoreSuccessToast } from '../../utils/toast';
import { AppText } from './AppText';
import { OutlineIcon } from './OutlineIcon';

// Below the header, so that a toast does not cover the back button.
const TOP_OFFSET = 56;

function ToastMessage({ icon, message, onPress }) {
  return (
    <Pressable
      role="alert"
      aria-live="polite"
      onPress={onPress}
      className="max-w-[92%] flex-row items-center gap-2 rounded-xl bg-primary px-4 py-3"
    >
      <OutlineIcon name={icon} size={18} color="surface" />
      <AppText color="surface" className="shrink">
        {message}
      </AppText>
    </Pressable>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1, isVisible, hide }) =>
    isVisible && <ToastMessage icon="check-circle" message={text1} onPress={hide} />,
  error: ({ text1, isVisible, hide }) =>
    isVisible && <ToastMessage icon="alert-circle" message={text1} onPress={hide} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => restoreSuccessToast, []);
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + TOP_OFFSET} />;
}
