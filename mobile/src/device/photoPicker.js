import { lightFormat } from 'date-fns/lightFormat';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { getTime } from './clock';
import { moveToCache } from './fileCache';
import { requestPermission } from './permissions';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
  restrictMimeTypes: ['image/jpeg', 'image/png', 'image/heic', 'image/heif'],
};

async function takePhoto() {
  // On Android, launchCamera fails without requesting the CAMERA permission that the manifest declares.
  const status = await requestPermission('camera');
  if (status !== 'granted') {
    throw Object.assign(new Error(`The camera permission is ${status}`), { code: 'permission_denied' });
  }
  return launchCamera(PHOTO_OPTIONS);
}

/** `source` is 'camera' or 'library'. The library opens the system picker, which needs no permission. */
export async function pickPhoto(source) {
  const result = source === 'camera' ? await takePhoto() : await launchImageLibrary(PHOTO_OPTIONS);
  if (result.didCancel) {
    return null;
  }
  if (result.errorCode) {
    throw new Error(`pickPhoto('${source}') failed: ${result.errorMessage ?? result.errorCode}`);
  }

  // The picker encodes HEIC as JPEG, but can label a JPEG image/heic (Android) or image/jpg (iOS).
  const [{ uri, type }] = result.assets;
  const format = type === 'image/png' ? 'png' : 'jpeg';
  const name = `IMG_${lightFormat(getTime(), 'yyyyMMdd_HHmmss')}.${format}`;
  return moveToCache({ uri, name, mediaType: `image/${format}` });
}
