import { WebView as NativeWebView } from 'react-native-webview';

// `incognito` discards cookies and form data, because several candidates use the same phone.
// onHttpError is not handled: a 4xx response is a page that shows the form's validation errors.
export function WebView({ url, onError }) {
  const reportError = () => onError();

  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onError={reportError}
      onContentProcessDidTerminate={reportError}
      onRenderProcessGone={reportError}
    />
  );
}
