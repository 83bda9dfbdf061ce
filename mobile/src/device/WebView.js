import { WebView as NativeWebView } from 'react-native-webview';
import { openUrl } from './links';

// `incognito` discards cookies and form data, because several candidates use the same phone.
// onHttpError is not handled: a 4xx response is a page that shows the form's validation errors.
// A link to a new window opens in the browser, so the form keeps what has been typed.
export function WebView({ url, onError }) {
  const reportError = () => onError();

  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onOpenWindow={({ nativeEvent }) => openUrl(nativeEvent.targetUrl)}
      onError={reportError}
      onContentProcessDidTerminate={reportError}
      onRenderProcessGone={reportError}
    />
  );
}
