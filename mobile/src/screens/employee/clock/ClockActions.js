import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { ActionButton } from '../../../components/ui';
import { useClockQueue } from '../../../context/ClockQueueContext';
import { useDevice } from '../../../context/DeviceContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

export function ClockActions({ clockState, livePosition, gigTaskId }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { clock, location } = useDevice();
  const { enqueueEvent, addPosition } = useClockQueue();
  const [isSaving, setSaving] = useState(false);
  const isSavingRef = useRef(false);
  const { nextKind, isDebouncing } = clockState;
  const otherKind = nextKind === 'in' ? 'out' : 'in';
  const isDenied = livePosition.access === 'denied';

  async function saveEvent(kind) {
    if (!(await livePosition.requestAccess())) {
      return;
    }
    const { position, hasRecordedConsent } = livePosition;
    const at = clock.getTime().toISOString();
    const event = { id: generateUuid(), kind, at, gigTaskId, isConsentUnrecorded: !hasRecordedConsent };
    // The event is stored first, because a position can take 12 seconds, in which the app may be killed.
    await enqueueEvent({ event: { ...event, ...position }, isLocating: !position });
    if (!position) {
      // After a failure here, the stored event is still sent, without a position.
      await addPosition(event.id, await location.getPosition()).catch(() => {});
    }
    showSuccessToast(t(`attendance.clock.saved.${kind}`, { time: formatTime(at) }));
  }

  async function handlePress(kind) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setSaving(true);
    await saveEvent(kind).catch(() => showErrorToast(t('attendance.clock.saveFailed')));
    isSavingRef.current = false;
    setSaving(false);
  }

  return (
    <>
      <ActionButton
        label={t(`attendance.clock.actions.${nextKind}`)}
        icon={nextKind === 'in' ? 'log-in' : 'log-out'}
        isLoading={isSaving}
        isDisabled={isDenied || isDebouncing}
        onPress={() => handlePress(nextKind)}
        className="h-14"
      />
      <ActionButton
        label={t(`attendance.clock.otherActions.${otherKind}`)}
        variant="text"
        isDisabled={isDenied || isSaving}
        onPress={() => handlePress(otherKind)}
      />
    </>
  );
}
