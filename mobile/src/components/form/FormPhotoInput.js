import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Pressable, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useUploadFile } from '../../services/files.service';
import { colors } from '../../theme/colors';
import { describeError } from '../../utils/describeError';
import { showErrorToast } from '../../utils/toast';
import { PhotoThumbnail, TILE_CLASSES } from '../PhotoThumbnail';
import { AppText, OutlineIcon } from '../ui';
import { FieldLayout } from './FieldLayout';

function ActionTile({
  icon,
  label,
  color = 'accent',
  className = 'border border-outline bg-surface',
  onPress,
}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${TILE_CLASSES} gap-1 active:opacity-70 ${className}`}
    >
      <OutlineIcon name={icon} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

function PhotoTile({ url, upload, onRetry, onRemove }) {
  const { t } = useTranslation();
  return (
    <View className={TILE_CLASSES}>
      {upload ? (
        <Image source={{ uri: upload.file.uri }} className="h-full w-full" />
      ) : (
        <PhotoThumbnail url={url} />
      )}
      {upload?.status === 'pending' && (
        <View className={`${TILE_CLASSES} absolute bg-backdrop`}>
          <ActivityIndicator color={colors.surface} />
        </View>
      )}
      {upload?.status === 'failed' && (
        <ActionTile
          icon="refresh-cw"
          label={t('common.retry')}
          color="surface"
          className="absolute bg-backdrop pt-6"
          onPress={onRetry}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('gigs.photos.remove')}
        onPress={() => onRemove()}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
      >
        <View className="rounded-full bg-primary p-1">
          <OutlineIcon name="x" size={14} color="surface" />
        </View>
      </Pressable>
    </View>
  );
}

/** Holds file URLs. Until its upload ends a photo holds its local URI, which fails the field's schema. */
export function FormPhotoInput({ name, maxCount, ...fieldProps }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const uploadFile = useUploadFile();
  const [uploadsByValue, setUploadsByValue] = useState({});
  const errorMessage = field.value.length === 0 ? t('gigs.photos.required') : t('gigs.photos.notUploaded');

  function setUpload(value, upload) {
    setUploadsByValue(uploads => ({ ...uploads, [value]: upload }));
  }

  async function uploadPhoto(file) {
    setUpload(file.uri, { file, status: 'pending' });
    try {
      const { url } = await uploadFile.mutateAsync(file);
      setUpload(url, { file, status: 'done' });
      field.onChange(getValues(name).map(value => (value === file.uri ? url : value)));
    } catch {
      setUpload(file.uri, { file, status: 'failed' });
    }
  }

  async function addPhoto(source) {
    const file = await files.pickPhoto(source).catch(error => showErrorToast(describeError(t, error)));
    if (file) {
      uploadPhoto(file);
      field.onChange([...getValues(name), file.uri]);
    }
  }

  return (
    <FieldLayout ref={field.ref} error={fieldState.error && { message: errorMessage }} {...fieldProps}>
      <View className="flex-row flex-wrap gap-2">
        {field.value.map(value => (
          <PhotoTile
            key={value}
            url={value}
            upload={uploadsByValue[value]}
            onRetry={() => uploadPhoto(uploadsByValue[value].file)}
            onRemove={() => field.onChange(field.value.filter(otherValue => otherValue !== value))}
          />
        ))}
        {field.value.length < maxCount && (
          <>
            <ActionTile icon="camera" label={t('gigs.photos.camera')} onPress={() => addPhoto('camera')} />
            <ActionTile icon="image" label={t('gigs.photos.library')} onPress={() => addPhoto('library')} />
          </>
        )}
      </View>
    </FieldLayout>
  );
}
