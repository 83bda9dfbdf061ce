export const GIG_MODES = ['crowdsource', 'subcontract'];
export const TASK_STATUSES = ['open', 'in_progress', 'submitted', 'accepted', 'rejected', 'settled'];
export const INSPECTION_RESULTS = ['pass', 'fail'];

/** The statuses in which a worker still has work to submit. */
export const UNFINISHED_STATUSES = ['assigned', 'in_progress', 'rejected'];
/** The statuses that count toward a task's headcount. */
export const ACTIVE_STATUSES = [...UNFINISHED_STATUSES, 'submitted', 'accepted'];

/** Maps an assignment's status to the statuses from which it can be reached. */
export const PREVIOUS_STATUSES = {
  assigned: ['withdrawn', 'removed'],
  in_progress: ['assigned'],
  submitted: [...UNFINISHED_STATUSES, 'submitted'],
  accepted: [...UNFINISHED_STATUSES, 'submitted'],
  rejected: ['submitted'],
  withdrawn: UNFINISHED_STATUSES,
  removed: UNFINISHED_STATUSES,
};

export function canChangeStatus(assignment, status) {
  return PREVIOUS_STATUSES[status].includes(assignment.status);
}

/** `assignmentCounts` maps a status to its number of assignments, and omits a status without any. */
export function countAssignments(assignmentCounts, statuses) {
  return statuses.reduce((total, status) => total + (assignmentCounts[status] ?? 0), 0);
}

/** `isClosed` is whether HR has accepted the task as a whole, which a no-show does not prevent. */
export function getTaskStatus({ assignmentCounts, headcount, isClosed }) {
  const { in_progress: started = 0, submitted = 0, accepted = 0, rejected = 0 } = assignmentCounts;
  if (submitted > 0) {
    return 'submitted';
  }
  if (accepted > 0) {
    return isClosed || accepted === headcount ? 'accepted' : 'in_progress';
  }
  if (started > 0) {
    return 'in_progress';
  }
  if (rejected > 0) {
    return 'rejected';
  }
  return countAssignments(assignmentCounts, ACTIVE_STATUSES) === headcount ? 'in_progress' : 'open';
}

/** Returns "closed", "ended" or "full", or null if one more worker can take the task. */
export function findUnavailableReason({ isClosed, end, workerCount, headcount }, today) {
  if (isClosed) {
    return 'closed';
  }
  if (end < today) {
    return 'ended';
  }
  return workerCount < headcount ? null : 'full';
}
