import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { DepartmentInvitationScreen } from './DepartmentInvitationScreen';
import { InvitationFormScreen } from './InvitationFormScreen';
import { InvitationScreen } from './InvitationScreen';
import { MemberScreen } from './MemberScreen';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const HR_SESSION = buildSession({ role: 'hr' });

function renderMember(role) {
  const member = {
    id: 'user-2',
    name: 'Leo Zhao',
    phone: '13700137000',
    role,
    createdAt: '2026-03-01T00:00:00Z',
  };
  return renderScreen(MemberScreen, {
    session: HR_SESSION,
    params: { userId: member.id },
    responses: { 'GET /users/user-2': member },
  });
}

function renderInvitation({ isExpired }) {
  const invitation = {
    id: '1',
    code: 'ABCD2345',
    phone: '13700137000',
    role: 'employee',
    expiresAt: '2026-03-09T00:00:00Z',
    isExpired,
  };
  return renderScreen(InvitationScreen, {
    params: { invitationId: '1' },
    responses: { 'GET /invitations/1': invitation },
  });
}

test("shows an HR user no action on an Admin's account", async () => {
  await renderMember('admin');

  await screen.findByText('Only an Admin can change Admin and HR members.');

  expect(screen.queryByRole('button', { name: 'Change role' })).toBeNull();
});

test('offers an HR user only the three roles that they may grant', async () => {
  await renderMember('employee');

  fireEvent.press(await screen.findByRole('button', { name: 'Change role' }));

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('requests confirmation before removing a member', async () => {
  await renderMember('employee');

  fireEvent.press(await screen.findByRole('button', { name: 'Remove from the company' }));

  expect(await screen.findByText('Remove Leo Zhao?')).toBeOnTheScreen();
});

test("fills the invitation form with the employee's phone", async () => {
  await renderScreen(InvitationFormScreen, {
    params: { employeeId: RECORD_ID },
    responses: { [`GET /employees/${RECORD_ID}`]: { id: RECORD_ID, name: 'Leo Zhao', phone: '13700137000' } },
  });

  expect(await screen.findByDisplayValue('13700137000')).toBeOnTheScreen();
});

test("shares an invitation's link", async () => {
  const { device } = await renderInvitation({ isExpired: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('lingban://join/ABCD2345'));
});

test('hides the code of an expired invitation', async () => {
  await renderInvitation({ isExpired: true });

  await screen.findByRole('button', { name: 'Send a new invitation' });

  expect(screen.queryByText('ABCD2345')).toBeNull();
});

test('shows why a department invitation skipped an employee', async () => {
  const skipped = [{ employeeId: 'employee-1', name: 'Leo Zhao', reason: 'no_phone' }];
  await renderScreen(DepartmentInvitationScreen, {
    params: { departmentId: RECORD_ID },
    responses: { [`POST /departments/${RECORD_ID}/invitations`]: { invitedCount: 4, skipped } },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send invitations' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send text messages' }));

  expect(await screen.findByText('No mobile number on file')).toBeOnTheScreen();
});
