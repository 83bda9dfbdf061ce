import { getTime } from './clock';
import { readConfig } from './config';
import { DateTimePicker } from './DateTimePicker';
import { pickDocument } from './documentPicker';
import { clearDownloads, saveDataUrl } from './fileCache';
import { downloadFile, uploadFile } from './fileTransfer';
import { getInitialUrl, openUrl, watchUrls } from './links';
import { getLanguageTag } from './locale';
import { getPosition, watchPosition } from './location';
import { watchConnection } from './network';
import { showNotification, watchPresses } from './notifications';
import { PdfViewer } from './PdfViewer';
import { checkPermission, openSettings, requestPermission } from './permissions';
import { pickPhoto } from './photoPicker';
import { QrScanner } from './QrScanner';
import { shareFile, shareText } from './sharing';
import { SignaturePad } from './SignaturePad';
import { getItem, removeItem, setItem } from './storage';
import { WebView } from './WebView';

export const device = {
  config: readConfig(),
  clock: { getTime },
  locale: { getLanguageTag },
  storage: { getItem, setItem, removeItem },
  network: { watchConnection },
  permissions: { checkPermission, requestPermission, openSettings },
  location: { getPosition, watchPosition },
  files: { pickDocument, pickPhoto, saveDataUrl, uploadFile, downloadFile, clearDownloads },
  sharing: { shareFile, shareText },
  notifications: { showNotification, watchPresses },
  links: { getInitialUrl, watchUrls, openUrl },
  components: { DateTimePicker, QrScanner, PdfViewer, SignaturePad, WebView },
};
