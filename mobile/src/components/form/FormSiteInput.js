import { formatPosition, roundPosition } from '@lingban/domain/sites/coordinates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { colors } from '../../theme/colors';
import { InlineAlert, ListItem, ListSection } from '../ui';
import { useConsentRequest } from '../useConsentRequest';
import { CoordinatesSheet } from './CoordinatesSheet';
import { FieldLayout } from './FieldLayout';

const MAX_PRECISE_ACCURACY_M = 100;

/** Holds a WGS-84 position in the fields `latName` and `lngName`. */
export function FormSiteInput({ latName, lngName, ...fieldProps }) {
  const { t } = useTranslation();
  const { location, permissions } = useDevice();
  const { requestConsent } = useConsentRequest('location');
  const latitude = useController({ name: latName });
  const longitude = useController({ name: lngName });
  // One of null, "locating", "denied", "unavailable" and "imprecise".
  const [locationStatus, setLocationStatus] = useState(null);
  const [isPasting, setPasting] = useState(false);
  const position = { lat: latitude.field.value, lng: longitude.field.value };
  const isInvalid = latitude.fieldState.invalid || longitude.fieldState.invalid;

  function setPosition({ lat, lng, accuracyM }) {
    const rounded = roundPosition({ lat, lng });
    latitude.field.onChange(rounded.lat);
    longitude.field.onChange(rounded.lng);
    setLocationStatus(accuracyM > MAX_PRECISE_ACCURACY_M ? 'imprecise' : null);
  }

  async function readCurrentPosition() {
    if (!(await requestConsent())) {
      return;
    }
    setLocationStatus('locating');
    if ((await permissions.requestPermission('location')) !== 'granted') {
      setLocationStatus('denied');
      return;
    }
    const currentPosition = await location.getPosition();
    if (currentPosition) {
      setPosition(currentPosition);
    } else {
      setLocationStatus('unavailable');
    }
  }

  return (
    <FieldLayout
      ref={latitude.field.ref}
      error={isInvalid ? { message: t('scheduling.site.required') } : undefined}
      {...fieldProps}
    >
      <ListSection>
        {Number.isFinite(position.lat) && Number.isFinite(position.lng) && (
          <ListItem
            icon="map-pin"
            title={formatPosition(position)}
            subtitle={t('scheduling.site.gpsPosition')}
          />
        )}
        <ListItem
          icon="crosshair"
          color="accent"
          title={t('scheduling.site.useCurrent')}
          status={locationStatus === 'locating' && <ActivityIndicator color={colors.accent} />}
          disabled={locationStatus === 'locating'}
          onPress={readCurrentPosition}
        />
        <ListItem
          icon="clipboard"
          color="accent"
          title={t('scheduling.site.paste')}
          disabled={locationStatus === 'locating'}
          onPress={() => setPasting(true)}
        />
      </ListSection>
      {locationStatus && locationStatus !== 'locating' && (
        <InlineAlert
          color="warning"
          message={t(`scheduling.site.${locationStatus}`)}
          action={
            locationStatus === 'denied' && {
              label: t('common.openSettings'),
              onPress: permissions.openSettings,
            }
          }
        />
      )}
      {isPasting && <CoordinatesSheet onConvert={setPosition} onClose={() => setPasting(false)} />}
    </FieldLayout>
  );
}
