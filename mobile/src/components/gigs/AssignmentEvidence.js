import { isSyncedLate } from '@lingban/domain/clock/validity';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { formatDistance } from '../../utils/formatDistance';
import { joinDetails } from '../../utils/joinDetails';
import { PhotoGrid } from '../PhotoThumbnail';
import { InlineAlert, ListItem, ListSection, StatusIndicator } from '../ui';
import { InspectionItem } from './InspectionItem';

function EventItem({ event }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { kind, at, receivedAt, distanceM, reviewReason } = event;
  return (
    <ListItem
      title={t(`attendance.clockKinds.${kind}`)}
      subtitle={joinDetails(
        distanceM !== null && t('attendance.clock.distance', { distance: formatDistance(t, distanceM) }),
        isSyncedLate(event) && t('attendance.clock.syncedLate', { time: formatDateTime(receivedAt) }),
      )}
      value={formatDateTime(at)}
      status={
        reviewReason && (
          <StatusIndicator color="warning" label={t(`attendance.reviewReasons.${reviewReason}`)} />
        )
      }
    />
  );
}

export function AssignmentEvidence({ assignment }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, rejectionReason, clockEvents, proofUrls, proofNote, submittedAt, inspections } = assignment;
  return (
    <>
      {status === 'rejected' && (
        <InlineAlert color="danger" title={t('gigs.review.rejectedTitle')} message={rejectionReason} />
      )}
      {status === 'submitted' && rejectionReason && (
        <InlineAlert title={t('gigs.review.resubmittedTitle')} message={rejectionReason} />
      )}
      <ListSection title={t('gigs.evidence.clockEvents')}>
        {clockEvents.length === 0 && <ListItem title={t('gigs.evidence.noClockEvents')} color="secondary" />}
        {clockEvents.map(event => (
          <EventItem key={event.id} event={event} />
        ))}
      </ListSection>
      {submittedAt && (
        <ListSection
          title={t('gigs.proof.photos')}
          note={t('gigs.proof.submittedAt', { time: formatDateTime(submittedAt) })}
        >
          <PhotoGrid urls={proofUrls} />
          {proofNote && <ListItem title={proofNote} />}
        </ListSection>
      )}
      {inspections.length > 0 && (
        <ListSection title={t('gigs.evidence.inspections')}>
          {inspections.map(inspection => (
            <InspectionItem key={inspection.id} inspection={inspection} />
          ))}
        </ListSection>
      )}
    </>
  );
}
