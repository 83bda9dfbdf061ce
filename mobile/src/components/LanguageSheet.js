import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { getDeviceLanguage, LANGUAGE_STORAGE_KEY } from '../i18n/LanguageProvider';
import { OptionSheet } from './ui';

export const LANGUAGE_OPTIONS = [
  { value: 'zh', label: '简体中文' },
  { value: 'en', label: 'English' },
];

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const device = useDevice();
  const queryClient = useQueryClient();
  const [preference, setPreference] = useState();

  useEffect(() => {
    device.storage.getItem(LANGUAGE_STORAGE_KEY).then(language => setPreference(language ?? 'device'));
  }, [device]);

  async function selectLanguage(value) {
    await device.storage.setItem(LANGUAGE_STORAGE_KEY, value);
    await i18n.changeLanguage(value === 'device' ? getDeviceLanguage(device) : value);
    // Text from the server is refetched in the new language when its screen is next shown.
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  const options = [{ value: 'device', label: t('auth.deviceLanguage') }, ...LANGUAGE_OPTIONS];
  return (
    <OptionSheet
      title={t('auth.language')}
      options={options}
      selectedValues={[preference]}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}
