import { AssignmentItem } from '../../../components/gigs';
import { ListSection } from '../../../components/ui';
import { useGigOverview } from '../../../services/gigAssignments.service';
import { ClockLayout } from '../clock/ClockLayout';
import { useClockEvents } from '../clock/useClockEvents';
import { useClockState } from '../clock/useClockState';

/** Clocking in needs only `taskId`, so it works even if the task's site is not cached. */
export function GigClockInScreen({ route }) {
  const { taskId } = route.params;
  const overviewQuery = useGigOverview();
  const assignment = overviewQuery.data?.assignments.find(candidate => candidate.taskId === taskId);
  const clockState = useClockState(useClockEvents(assignment?.clockEvents, taskId));
  return (
    <ClockLayout
      clockState={clockState}
      sites={assignment && [assignment.site]}
      gigTaskId={taskId}
      onRefresh={overviewQuery.refetch}
    >
      {assignment && (
        <ListSection>
          <AssignmentItem assignment={assignment} />
        </ListSection>
      )}
    </ClockLayout>
  );
}
