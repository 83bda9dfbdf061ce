import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldLayout, getInputClasses } from '../../../components/form/FieldLayout';
import { AppText, IconAction, ProgressIndicator } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useUploadCredential } from '../../../services/merchantAccounts.service';
import { colors } from '../../../theme/colors';
import { describeError } from '../../../utils/describeError';
import { showErrorToast } from '../../../utils/toast';

export const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

/** Holds a key or certificate as pasted text, or as the `{ name, token }` of a picked file. */
export function FormCredentialInput({ name, label, hint, isStored }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { field, fieldState } = useController({ name });
  const upload = useUploadCredential();
  const fileName = field.value?.name;
  const clearValue = () => field.onChange(null);

  async function pickFile() {
    const file = await files.pickDocument().catch(error => showErrorToast(describeError(t, error)));
    if (file) {
      // A value without a token fails the schema, so the form cannot be sent during the upload.
      field.onChange({ name: file.name });
      await upload
        .mutateAsync(file)
        .then(({ token }) => field.onChange({ name: file.name, token }), clearValue);
      // The picker has copied the key into the app's file cache.
      await files.clearDownloads();
    }
  }

  return (
    <FieldLayout ref={fileName ? field.ref : undefined} label={label} hint={hint} error={fieldState.error}>
      <View className={`flex-row items-center pl-3 ${getInputClasses(fieldState.error)}`}>
        {fileName ? (
          <>
            <AppText numberOfLines={1} className="flex-1">
              {fileName}
            </AppText>
            <IconAction icon="x" label={t('common.clear')} color="tertiary" onPress={clearValue} />
          </>
        ) : (
          <>
            <TextInput
              ref={field.ref}
              aria-label={label}
              placeholder={isStored ? t('payments.merchant.stored') : t('payments.merchant.pasteOrPick')}
              placeholderTextColor={colors.tertiary}
              value={field.value ?? ''}
              onChangeText={field.onChange}
              className="min-h-11 min-w-0 flex-1 text-[15px] text-primary"
              {...LITERAL_INPUT_PROPS}
            />
            <IconAction
              icon="paperclip"
              label={t('payments.merchant.pickFile', { label })}
              onPress={pickFile}
            />
          </>
        )}
      </View>
      {upload.isPending && <ProgressIndicator progress={upload.progress} label={label} />}
    </FieldLayout>
  );
}
