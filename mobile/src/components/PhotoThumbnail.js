import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, View } from 'react-native';
import { useDownloadedFile } from '../services/files.service';
import { OutlineIcon } from './ui';

const PHOTO_NAME = 'photo.jpg';

export const TILE_CLASSES = 'h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-[10px]';

/** Fills its parent with the photo at the API's `url`. */
export function PhotoThumbnail({ url }) {
  const { data: file } = useDownloadedFile({ url, name: PHOTO_NAME });
  return (
    <View className="h-full w-full items-center justify-center bg-fill">
      {file ? (
        <Image source={{ uri: file.uri }} resizeMethod="resize" className="h-full w-full" />
      ) : (
        <OutlineIcon name="image" size={16} color="tertiary" />
      )}
    </View>
  );
}

/** A row of a ListSection. Each photo opens at full size. */
export function PhotoGrid({ urls }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2 px-4 py-3">
      {urls.map((url, index) => {
        const title = t('gigs.photos.photo', { number: index + 1 });
        return (
          <Pressable
            key={url}
            role="button"
            aria-label={title}
            onPress={() => navigation.navigate('FileViewer', { url, name: PHOTO_NAME, title })}
            className={`${TILE_CLASSES} active:opacity-70`}
          >
            <PhotoThumbnail url={url} />
          </Pressable>
        );
      })}
    </View>
  );
}
