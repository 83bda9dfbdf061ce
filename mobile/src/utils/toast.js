import Toast from 'react-native-toast-message';

let visibleSuccessMessage = null;

function clearSuccessMessage() {
  visibleSuccessMessage = null;
}

export function showSuccessToast(message) {
  visibleSuccessMessage = message;
  Toast.show({ type: 'success', text1: message, visibilityTime: 2000, onHide: clearSuccessMessage });
}

/** A toast is drawn by the topmost sheet, which usually closes on success. This moves it to the next host. */
export function restoreSuccessToast() {
  if (visibleSuccessMessage) {
    showSuccessToast(visibleSuccessMessage);
  }
}

export function showErrorToast(message) {
  clearSuccessMessage();
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });
}

export function hideToast() {
  Toast.hide();
}
