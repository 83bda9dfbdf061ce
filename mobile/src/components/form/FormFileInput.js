import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext';
import { useUploadFile } from '../../services/files.service';
import { describeError } from '../../utils/describeError';
import { showErrorToast } from '../../utils/toast';
import { IconAction, InlineAlert, ListItem, ListSection, ProgressIndicator } from '../ui';
import { FieldLayout } from './FieldLayout';

/** Uploads a file as soon as it is picked, and holds its URL. A failed upload offers a retry. */
export function FormFileInput({ name, allowsPhotos = true, ...fieldProps }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { field, fieldState } = useController({ name });
  const upload = useUploadFile();
  const fileName = upload.variables?.name ?? fieldProps.label;

  function uploadFile(file) {
    // The local URI fails the field's schema, so the form cannot be sent without a file that is still uploading.
    field.onChange(file.uri);
    upload.mutate(file, { onSuccess: ({ url }) => field.onChange(url) });
  }

  async function selectFile(pickFile) {
    const file = await pickFile().catch(error => showErrorToast(describeError(t, error)));
    if (file) {
      uploadFile(file);
    }
  }

  function clearFile() {
    upload.reset();
    field.onChange(null);
  }

  return (
    <FieldLayout
      ref={field.ref}
      error={upload.isPending || upload.isError ? undefined : fieldState.error}
      {...fieldProps}
    >
      {field.value ? (
        <ListSection>
          <ListItem
            icon="paperclip"
            title={fileName}
            accessory={<IconAction icon="x" label={t('common.clear')} color="tertiary" onPress={clearFile} />}
          />
        </ListSection>
      ) : (
        <ListSection>
          <ListItem
            icon="file"
            color="accent"
            title={t('common.file.choose')}
            onPress={() => selectFile(files.pickDocument)}
          />
          {allowsPhotos && (
            <ListItem
              icon="camera"
              color="accent"
              title={t('common.file.takePhoto')}
              onPress={() => selectFile(() => files.pickPhoto('camera'))}
            />
          )}
          {allowsPhotos && (
            <ListItem
              icon="image"
              color="accent"
              title={t('common.file.choosePhoto')}
              onPress={() => selectFile(() => files.pickPhoto('library'))}
            />
          )}
        </ListSection>
      )}
      {upload.isPending && <ProgressIndicator progress={upload.progress} label={fileName} />}
      {upload.isError && (
        <InlineAlert
          color="danger"
          title={t('common.file.uploadFailed', { name: fileName })}
          message={describeError(t, upload.error)}
          action={{ label: t('common.retry'), onPress: () => uploadFile(upload.variables) }}
        />
      )}
    </FieldLayout>
  );
}
