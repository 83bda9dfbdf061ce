import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useEmployeeActivity } from '../../services/audit.service';
import { AuditEntryItem } from '../AuditEntryItem';
import { NavigationItem } from '../NavigationItem';
import { EmptyPlaceholder, PagedList, StatusIndicator } from '../ui';

const REVIEW_COLORS = { pending: 'warning', approved: 'success', rejected: 'danger' };

function ClockEventItem({ employeeId, at, workDate, clockEvent }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { kind, reviewStatus } = clockEvent;
  return (
    <NavigationItem
      title={t(`members.activity.clockKinds.${kind}`)}
      subtitle={formatDateTime(at)}
      status={
        reviewStatus && (
          <StatusIndicator
            label={t(`members.activity.reviewStatuses.${reviewStatus}`)}
            color={REVIEW_COLORS[reviewStatus]}
          />
        )
      }
      screen="AttendanceDay"
      params={{ employeeId, date: workDate }}
    />
  );
}

/** A PagedList, so its screen passes `isScrollable={false}`. */
export function EmployeeActivityList({ employeeId }) {
  const { t } = useTranslation();
  const activityQuery = useEmployeeActivity(employeeId);

  function renderActivity({ at, workDate, auditEntry, clockEvent }) {
    if (clockEvent) {
      return <ClockEventItem employeeId={employeeId} at={at} workDate={workDate} clockEvent={clockEvent} />;
    }
    const { recordName, employeeName } = auditEntry;
    return <AuditEntryItem entry={auditEntry} subjects={recordName === employeeName ? [] : [recordName]} />;
  }

  return (
    <PagedList
      query={activityQuery}
      renderItem={renderActivity}
      empty={
        <EmptyPlaceholder
          icon="activity"
          title={t('members.activity.empty')}
          message={t('members.activity.emptyMessage')}
        />
      }
    />
  );
}
