import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { AppText } from '../ui';

function Column({ label, children }) {
  return (
    <View className="flex-1 gap-1">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

function ColumnText(textProps) {
  return <AppText variant="footnote" {...textProps} />;
}

function ClockSummary({ assignment: { clockEvents, start, end } }) {
  const { t } = useTranslation();
  const { formatDateRange, formatTime } = useFormatters();
  const instants = [...new Set([clockEvents[0].at, clockEvents.at(-1).at])];
  const [firstDate, lastDate = firstDate] = instants.map(toBusinessDate);
  const flaggedCount = clockEvents.filter(event => !event.valid).length;
  return (
    <>
      {new Set([start, end, firstDate, lastDate]).size > 1 && (
        <ColumnText>{formatDateRange(firstDate, lastDate)}</ColumnText>
      )}
      <ColumnText>{instants.map(formatTime).join('–')}</ColumnText>
      {flaggedCount > 0 && (
        <ColumnText color="warning">{t('gigs.evidence.flagged', { flaggedCount })}</ColumnText>
      )}
    </>
  );
}

function PhotoSummary({ urls }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-10 w-10 overflow-hidden rounded-md">
        <PhotoThumbnail url={urls[0]} />
      </View>
      {urls.length > 1 && <ColumnText>{`+${urls.length - 1}`}</ColumnText>}
    </View>
  );
}

function InspectionSummary({ inspections }) {
  const { t } = useTranslation();
  const failedCount = inspections.filter(inspection => inspection.result === 'fail').length;
  const passedCount = inspections.length - failedCount;
  return (
    <>
      {passedCount > 0 && (
        <ColumnText color="success">{t('gigs.evidence.passed', { passedCount })}</ColumnText>
      )}
      {failedCount > 0 && (
        <ColumnText color="danger">{t('gigs.evidence.failed', { failedCount })}</ColumnText>
      )}
    </>
  );
}

/** One worker's clock events, photos and inspections, side by side. */
export function EvidenceColumns({ assignment, showsPhotos }) {
  const { t } = useTranslation();
  const { clockEvents, proofUrls, inspections } = assignment;
  const emptyText = <ColumnText color="tertiary">{t('common.none')}</ColumnText>;
  return (
    <View className="flex-row gap-2 px-4 pb-3">
      <Column label={t('gigs.evidence.clockEvents')}>
        {clockEvents.length > 0 ? <ClockSummary assignment={assignment} /> : emptyText}
      </Column>
      {showsPhotos && (
        <Column label={t('gigs.evidence.photos')}>
          {proofUrls.length > 0 ? <PhotoSummary urls={proofUrls} /> : emptyText}
        </Column>
      )}
      <Column label={t('gigs.evidence.inspections')}>
        {inspections.length > 0 ? <InspectionSummary inspections={inspections} /> : emptyText}
      </Column>
    </View>
  );
}
