import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection, NameBadge, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAttendanceRequest } from '../../../services/attendanceRequests.service';
import { ReviewActions } from '../../admin/approvals/ReviewActions';
import { formatDistance } from '../../../utils/formatDistance';
import { CancelRequestAction } from './CancelRequestAction';
import { describeLeavePay } from './describeLeavePay';
import { RequestStatus } from './RequestItem';
import { useRequestText } from './useRequestText';

function RequestContent({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getTitle, getTimeText, getLengthText, getReasonText } = useRequestText();
  const { employeeId, employeeName, status, payPercent, distanceM, accuracyM, reviewedAt } = request;
  const reason = getReasonText(request);
  const details = {
    time: getTimeText(request),
    length: getLengthText(request),
    pay: Number.isFinite(payPercent) && describeLeavePay(t, payPercent),
    distance: Number.isFinite(distanceM) && formatDistance(t, distanceM),
    accuracy: accuracyM > 0 && `±${formatDistance(t, accuracyM)}`,
    submittedAt: formatDateTime(request.createdAt),
  };
  return (
    <>
      <ListSection>
        <ListItem
          leading={<NameBadge name={employeeName} />}
          title={employeeName}
          subtitle={getTitle(request)}
          status={<RequestStatus status={status} />}
        />
      </ListSection>
      <ListSection>
        {Object.entries(details).map(
          ([field, value]) =>
            Boolean(value) && <ListItem key={field} title={t(`approvals.detail.${field}`)} value={value} />,
        )}
        {Boolean(reason) && <ListItem title={t('approvals.detail.reason')} subtitle={reason} />}
      </ListSection>
      {reviewedAt && (
        <ListSection title={t(`approvals.statuses.${status}`)}>
          <ListItem title={request.reviewerName} value={formatDateTime(reviewedAt)} />
          {request.reviewNote && (
            <ListItem title={t('approvals.review.note')} subtitle={request.reviewNote} />
          )}
        </ListSection>
      )}
      <ListSection>
        <NavigationItem
          icon="calendar"
          title={t('approvals.detail.openDay')}
          screen="AttendanceDay"
          params={{ employeeId, date: request.fromDate }}
        />
      </ListSection>
      <CancelRequestAction request={request} />
    </>
  );
}

export function AttendanceRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useAttendanceRequest(requestId);
  const isReviewable = query.data?.canReview && query.data.status === 'pending';
  return (
    <ScreenLayout
      title={t('approvals.detail.title')}
      onRefresh={query.refetch}
      footer={isReviewable && <ReviewActions requestIds={[requestId]} onReviewed={navigation.goBack} />}
    >
      <QueryBoundary query={query}>{request => <RequestContent request={request} />}</QueryBoundary>
    </ScreenLayout>
  );
}
