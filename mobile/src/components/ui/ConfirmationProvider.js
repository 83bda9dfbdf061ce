import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

const ConfirmationContext = createContext(null);

export function ConfirmationSheet({ title, message, confirmLabel, isDestructive, onResult }) {
  const { t } = useTranslation();
  // The keyboard of the form below would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onResult(true)}
      />
      <ActionButton label={t('common.cancel')} variant="secondary" onPress={() => onResult(false)} />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={() => onResult(false)}>
      <AppText color="secondary" className="px-1">
        {message}
      </AppText>
    </BottomSheet>
  );
}

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    sheetProps => new Promise(resolve => setRequest({ sheetProps, resolve })),
    [],
  );

  function handleResult(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationSheet {...request.sheetProps} onResult={handleResult} />}
    </ConfirmationContext>
  );
}

/** Returns `requestConfirmation({ title, message, confirmLabel, isDestructive? })`, which resolves to a boolean. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
