import { LANGUAGES } from '@lingban/domain/validation/errorMap';
import { createInstance } from 'i18next';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { resources } from './resources';

export const LANGUAGE_STORAGE_KEY = 'lingban.language';

export function getDeviceLanguage({ locale }) {
  return locale.getLanguageTag().startsWith('zh') ? 'zh' : 'en';
}

async function createTranslator(device) {
  const storedLanguage = await device.storage.getItem(LANGUAGE_STORAGE_KEY);
  const i18n = createInstance();
  await i18n.init({
    resources,
    lng: LANGUAGES.includes(storedLanguage) ? storedLanguage : getDeviceLanguage(device),
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function LanguageProvider({ children }) {
  const device = useDevice();
  const [i18n, setI18n] = useState(null);
  useEffect(() => {
    createTranslator(device).then(setI18n);
  }, [device]);
  return i18n && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
