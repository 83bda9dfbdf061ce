import { screen } from '@testing-library/react-native';
import { QueryBoundary } from '../../../components/ui';
import { useMembers } from '../../../services/members.service';
import { buildList } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { DayDecisionActions } from '../approvals/DayDecisionActions';
import { GigReviewScreen } from '../gigs/GigReviewScreen';
import { EmploymentActions } from '../people/profile/EmploymentActions';
import { ExitSheet } from '../people/profile/ExitSheet';
import { ReferralScreen } from '../referrals/ReferralScreen';
import { MemberActions } from './MemberActions';

const ADMIN = { id: 'user-1', role: 'admin', employeeId: 'employee-1' };
const HR_USER = { id: 'user-2', role: 'hr', employeeId: 'employee-2' };
const HR_EMPLOYEE = { id: HR_USER.employeeId, name: 'Tina Lin', status: 'active', isArrivalConfirmed: true };
const OWN_RECORD_MESSAGE = 'This is yours, so another Admin or HR member reviews it.';

/** Mounts `element` after `members` have loaded, so that no assertion sees the state before them. */
function renderForUser(user, element, { members = [ADMIN, HR_USER], responses } = {}) {
  function MembersBoundary() {
    return <QueryBoundary query={useMembers()}>{() => element}</QueryBoundary>;
  }
  return renderScreen(MembersBoundary, {
    session: buildSession(user),
    responses: { 'GET /users': buildList(members), ...responses },
  });
}

describe('the exit of an HR user', () => {
  test('is offered to an Admin', async () => {
    await renderForUser(ADMIN, <EmploymentActions employee={HR_EMPLOYEE} />);

    expect(await screen.findByText('Start exit')).toBeOnTheScreen();
  });

  test('is not offered to HR', async () => {
    await renderForUser(HR_USER, <EmploymentActions employee={HR_EMPLOYEE} />);

    await screen.findByText(/^Only an Admin/);
    expect(screen.queryByText('Start exit')).toBeNull();
  });

  test('has no form for HR', async () => {
    await renderForUser(HR_USER, <ExitSheet employee={HR_EMPLOYEE} />);

    await screen.findByText(/^Only an Admin/);
    expect(screen.queryByText('Confirm exit')).toBeNull();
  });
});

describe('the exit of an Admin', () => {
  const exitSheet = <ExitSheet employee={{ id: ADMIN.employeeId, name: 'Leo Zhao' }} />;
  const otherAdmin = { ...HR_USER, role: 'admin' };

  test.each([
    ['there is no other Admin', [ADMIN, HR_USER]],
    ['the other Admin is leaving', [ADMIN, { ...otherAdmin, employeeStatus: 'leaving' }]],
  ])('has no form if %s', async (condition, members) => {
    await renderForUser(ADMIN, exitSheet, { members });

    await screen.findByText(/First make someone else an Admin/);
    expect(screen.queryByText('Confirm exit')).toBeNull();
  });

  test('has a form while another Admin remains', async () => {
    await renderForUser(ADMIN, exitSheet, { members: [ADMIN, otherAdmin] });

    expect(await screen.findByText('Confirm exit')).toBeOnTheScreen();
  });
});

describe("a manager's own", () => {
  const ownDay = { employeeId: ADMIN.employeeId, date: '2026-03-02' };

  test('absence has no decision buttons', async () => {
    await renderForUser(ADMIN, <DayDecisionActions days={[ownDay]} />);

    await screen.findByText(OWN_RECORD_MESSAGE);
    expect(screen.queryByText('Dock pay')).toBeNull();
  });

  test('absence has decision buttons once the other manager has left', async () => {
    await renderForUser(ADMIN, <DayDecisionActions days={[ownDay]} />, {
      members: [ADMIN, { ...HR_USER, employeeStatus: 'left' }],
    });

    expect(await screen.findByText('Dock pay')).toBeOnTheScreen();
  });

  test("absence does not block a selection that includes someone else's", async () => {
    const otherDay = { ...ownDay, employeeId: HR_USER.employeeId };

    await renderForUser(ADMIN, <DayDecisionActions days={[ownDay, otherDay]} />);

    expect(await screen.findByText('Dock pay')).toBeOnTheScreen();
  });

  test('referral reward has no approval button', async () => {
    const referral = {
      id: '1',
      name: 'May Shi',
      referrerUserId: ADMIN.id,
      reward: '300.00',
      rewardStatus: 'earned',
      createdAt: '2026-03-02T01:00:00Z',
    };

    await renderForUser(ADMIN, <ReferralScreen route={{ params: { referralId: '1' } }} />, {
      responses: { 'GET /referrals/1': referral },
    });

    await screen.findByText(OWN_RECORD_MESSAGE);
    expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
  });

  test('gig work has no acceptance button', async () => {
    const dates = { start: '2026-03-02', end: '2026-03-02' };
    const assignment = {
      ...dates,
      id: '1',
      taskId: '2',
      site: { name: 'Warehouse' },
      workerId: ADMIN.id,
      status: 'assigned',
      clockEvents: [],
      proofUrls: [],
      inspections: [],
    };

    await renderForUser(ADMIN, <GigReviewScreen route={{ params: { assignmentId: '1' } }} />, {
      responses: { 'GET /gig-assignments/1': assignment, 'GET /gig-tasks/2': { ...dates, status: 'open' } },
    });

    await screen.findByText(OWN_RECORD_MESSAGE);
    expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  });
});

describe('the removal of an Admin', () => {
  test('is not offered for the only one', async () => {
    await renderForUser(ADMIN, <MemberActions member={ADMIN} />);

    await screen.findByText(/^This is the only Admin/);
    expect(screen.queryByText('Remove from the company')).toBeNull();
  });

  test('is offered while another remains', async () => {
    await renderForUser(ADMIN, <MemberActions member={ADMIN} />, {
      members: [ADMIN, { ...HR_USER, role: 'admin' }],
    });

    expect(await screen.findByText('Remove from the company')).toBeOnTheScreen();
  });
});
