import { needsDecision } from '@lingban/domain/attendance/attendanceDay';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { InlineAlert, ListItem, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAttendanceDay } from '../../../services/attendance.service';
import { useToday } from '../../../utils/useToday';
import { DayDecisionActions } from '../../admin/approvals/DayDecisionActions';
import { ClockEventItem } from '../clock/ClockEventItem';
import { PlanItem } from '../clock/PlanItem';
import { describeServerEvent } from '../clock/useClockEvents';
import { RequestItem } from '../requests/RequestItem';
import { AttendanceStatus } from './AttendanceStatus';
import { MinutesSection, PAID_TIME_FIELDS } from './MinutesSection';
import { suggestCorrection } from './suggestCorrection';

const MINUTE_FIELDS = ['workedMin', 'lateMin', 'earlyMin', ...PAID_TIME_FIELDS, 'leaveMin', 'unpaidMin'];

function RequestLinks({ detail }) {
  const { t } = useTranslation();
  const today = useToday();
  const { employeeId, date } = detail;
  return (
    <ListSection>
      {date <= today && (
        <NavigationItem
          icon="edit-3"
          title={t('approvals.newRequest.correction')}
          screen="CorrectionForm"
          params={{ employeeId, ...suggestCorrection(detail) }}
        />
      )}
      <NavigationItem
        icon="sun"
        title={t('approvals.newRequest.leave')}
        screen="LeaveForm"
        params={{ employeeId, fromDate: date, toDate: date }}
      />
      <NavigationItem
        icon="moon"
        title={t('approvals.newRequest.overtime')}
        screen="OvertimeForm"
        params={{ employeeId, date }}
      />
    </ListSection>
  );
}

function DayContent({ detail, onOpenRequest }) {
  const { t } = useTranslation();
  const { employeeName, date, status, plan, day, events, requests } = detail;
  return (
    <>
      {needsDecision(day?.status) && (
        <InlineAlert
          color={day.decision ? 'accent' : 'warning'}
          message={t(`attendance.day.decisions.${day.decision ?? 'none'}`)}
        />
      )}
      <ListSection title={employeeName}>
        <PlanItem plan={plan} status={status && <AttendanceStatus status={status} />} />
      </ListSection>
      <ListSection title={t('attendance.clock.events')}>
        {events.map(event => (
          <ClockEventItem
            key={event.id}
            event={describeServerEvent(event)}
            date={date}
            onPress={event.requestId ? () => onOpenRequest(event.requestId) : undefined}
          />
        ))}
        {events.length === 0 && <ListItem title={t('attendance.day.noEvents')} color="secondary" />}
      </ListSection>
      {day && <MinutesSection title={t('attendance.day.hours')} record={day} fields={MINUTE_FIELDS} />}
      {requests.length > 0 && (
        <ListSection title={t('attendance.day.requests')}>
          {requests.map(request => (
            <RequestItem key={request.id} request={request} />
          ))}
        </ListSection>
      )}
      {plan.isEmployed && <RequestLinks detail={detail} />}
    </>
  );
}

export function AttendanceDayScreen({ navigation, route }) {
  const { employeeId, date } = route.params;
  const { formatWeekdayDate } = useFormatters();
  const { isManager } = useSession();
  const query = useAttendanceDay(employeeId, date);
  const canDecide = isManager && needsDecision(query.data?.day?.status);
  return (
    <ScreenLayout
      title={formatWeekdayDate(date)}
      onRefresh={query.refetch}
      footer={canDecide && <DayDecisionActions days={[query.data.day]} />}
    >
      <QueryBoundary query={query}>
        {detail => (
          <DayContent
            detail={detail}
            onOpenRequest={requestId => navigation.navigate('AttendanceRequest', { requestId })}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
