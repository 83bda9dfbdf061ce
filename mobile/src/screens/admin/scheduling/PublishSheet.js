import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  AppText,
  BottomSheet,
  InlineAlert,
  MetricPanel,
  QueryBoundary,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDraftReview, usePublishSchedule } from '../../../services/schedule.service';
import { showSuccessToast } from '../../../utils/toast';

function DraftReview({ dayCount, employeeCount, warnings, warningCount }) {
  const { t } = useTranslation();
  return (
    <>
      <MetricPanel
        metrics={[
          { label: t('scheduling.publish.changes'), value: dayCount },
          { label: t('scheduling.publish.people'), value: employeeCount },
          {
            label: t('scheduling.publish.warnings'),
            value: warningCount,
            color: warningCount > 0 ? 'warning' : 'primary',
          },
        ]}
      />
      {warnings.map((warning, index) => (
        <InlineAlert key={index} color="warning" message={warning.message} />
      ))}
      {warningCount > warnings.length && (
        <InlineAlert
          color="warning"
          message={t('scheduling.publish.moreWarnings', { count: warningCount - warnings.length })}
        />
      )}
      <AppText variant="footnote" color="secondary" className="px-1">
        {t('scheduling.publish.effect')}
      </AppText>
    </>
  );
}

export function PublishSheet({ scope, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const reviewQuery = useDraftReview(scope);
  const publishSchedule = usePublishSchedule();

  function handlePublished() {
    onClose();
    showSuccessToast(t('scheduling.publish.done'));
  }

  const footer = (
    <ActionButton
      label={
        reviewQuery.data?.warningCount > 0
          ? t('scheduling.publish.confirmAnyway')
          : t('scheduling.publish.confirm')
      }
      isDisabled={!reviewQuery.data}
      isLoading={publishSchedule.isPending}
      onPress={() => publishSchedule.mutate(scope, { onSuccess: handlePublished })}
    />
  );
  return (
    <BottomSheet
      title={t('scheduling.publish.title', { period: formatDateRange(scope.from, scope.to) })}
      footer={footer}
      onClose={onClose}
    >
      <QueryBoundary query={reviewQuery}>{review => <DraftReview {...review} />}</QueryBoundary>
    </BottomSheet>
  );
}
