import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { ActionButton, BottomSheet, InlineAlert, LoadingIndicator } from './ui';

/** Opens above a form in which the same code can be typed. Closes after the first scan. */
export function QrScannerSheet({ title, onScan, onClose }) {
  const { t } = useTranslation();
  const { components, permissions } = useDevice();
  const [permission, setPermission] = useState(null);
  const hasScannedRef = useRef(false);

  useEffect(() => {
    permissions.requestPermission('camera').then(setPermission);
  }, [permissions]);

  // The camera reports a code in every frame.
  function handleScan(text) {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      onClose();
      onScan(text);
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('common.scanner.typeInstead')} variant="secondary" onPress={onClose} />}
    >
      {permission === null && <LoadingIndicator />}
      {permission === 'granted' && (
        <View className="aspect-square overflow-hidden rounded-xl bg-primary">
          <components.QrScanner onScan={handleScan} />
        </View>
      )}
      {permission !== null && permission !== 'granted' && (
        <InlineAlert
          color="warning"
          message={t('common.scanner.denied')}
          action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
        />
      )}
    </BottomSheet>
  );
}
