import { findNearestSite } from '@lingban/domain/sites/sites';
import { useTranslation } from 'react-i18next';
import { InlineAlert, ListItem, ListSection, StatusIndicator } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { formatDistance } from '../../../utils/formatDistance';

function describePosition(t, position, sites) {
  if (position === undefined) {
    return { title: t('attendance.location.locating') };
  }
  if (position === null) {
    return { title: t('attendance.location.noFix'), note: t('attendance.location.reviewHint') };
  }
  const nearest = sites && findNearestSite(sites, position);
  if (!nearest) {
    return { title: t('attendance.location.found'), note: sites && t('attendance.location.noSite') };
  }
  const { site, distanceM, isWithinRadius } = nearest;
  return {
    title: t('attendance.location.distance', {
      distance: formatDistance(t, distanceM),
      siteName: site.name ?? t('attendance.location.defaultSiteName'),
    }),
    subtitle: t('attendance.location.radius', { distance: formatDistance(t, site.radiusM) }),
    note: !isWithinRadius && t('attendance.location.reviewHint'),
    status: isWithinRadius ? (
      <StatusIndicator color="success" label={t('attendance.location.inside')} />
    ) : (
      <StatusIndicator color="warning" label={t('attendance.location.outside')} />
    ),
  };
}

/** `livePosition` is the result of useLivePosition. `sites` is undefined while they are unknown. */
export function LocationSection({ livePosition, sites }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { access, position, requestAccess } = livePosition;

  if (access === 'denied') {
    return (
      <InlineAlert
        color="danger"
        title={t('attendance.location.deniedTitle')}
        message={t('attendance.location.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
      />
    );
  }
  if (access === 'requestable') {
    return (
      <InlineAlert
        message={t('attendance.location.requestMessage')}
        action={{ label: t('attendance.location.allow'), onPress: requestAccess }}
      />
    );
  }
  const { note, ...itemProps } = describePosition(t, position, sites);
  return (
    <ListSection title={t('attendance.location.title')} note={note}>
      <ListItem icon="map-pin" {...itemProps} />
    </ListSection>
  );
}
