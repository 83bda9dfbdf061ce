import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { formatDistance } from '../../utils/formatDistance';
import { joinDetails } from '../../utils/joinDetails';
import { PhotoGrid } from '../PhotoThumbnail';
import { ListItem } from '../ui';
import { GigStatus } from './GigStatus';

function describePosition(t, { distanceM, isLocationMocked }) {
  if (isLocationMocked) {
    return t('attendance.reviewReasons.mocked_position');
  }
  return distanceM === null
    ? t('attendance.reviewReasons.no_position')
    : t('attendance.clock.distance', { distance: formatDistance(t, distanceM) });
}

/** The inspected worker gets no inspector or position. */
export function InspectionItem({ inspection, subject }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { inspectedAt, inspectorName, result, notes, photoUrls } = inspection;
  const lines = [
    formatDateTime(inspectedAt),
    inspectorName && joinDetails(inspectorName, describePosition(t, inspection)),
  ];
  return (
    <View>
      <ListItem
        title={joinDetails(subject, notes) || t('gigs.inspection.noNotes')}
        subtitle={lines.filter(Boolean).join('\n')}
        status={<GigStatus kind="inspection" status={result} />}
      />
      {photoUrls.length > 0 && (
        <View className="-mt-3">
          <PhotoGrid urls={photoUrls} />
        </View>
      )}
    </View>
  );
}
