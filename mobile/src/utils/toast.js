import Toast from 'react-native-toast-message';

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2000 });
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });
}
