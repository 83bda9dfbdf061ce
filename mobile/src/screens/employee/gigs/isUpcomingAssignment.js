/** An upcoming assignment offers no clock-in or proof: either would start the task before its `start` date. */
export function isUpcomingAssignment({ status, start }, today) {
  return status === 'assigned' && start > today;
}
