import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { MyActivityScreen } from '../../employee/profile/MyActivityScreen';
import { MyProfileScreen } from '../../employee/profile/MyProfileScreen';
import { PayoutAccountsScreen } from '../../employee/profile/PayoutAccountsScreen';
import { RosterImportScreen } from '../roster/RosterImportScreen';
import { EmployeeFormScreen } from './form/EmployeeFormScreen';
import { PeopleScreen } from './PeopleScreen';

const STORE = {
  id: '00000000-0000-4000-8000-000000000001',
  parentId: null,
  name: 'Store',
  headcount: 1,
  employeeCount: 1,
};
const KITCHEN = {
  id: '00000000-0000-4000-8000-000000000002',
  parentId: STORE.id,
  name: 'Kitchen',
  headcount: 0,
  employeeCount: 0,
};
const EMPLOYEE = {
  id: 'employee-1',
  name: 'Nina Li',
  departmentId: STORE.id,
  departmentName: 'Store',
  status: 'active',
  workerType: 'fulltime',
  payrollTreatment: 'full',
  hireDate: '2026-01-05',
  payBasis: 'monthly',
  baseSalary: '7500.00',
  taxCity: '上海',
  idType: 'resident_id',
  idNumber: '****002X',
};
const RESPONSES = {
  'GET /attendance-rules': buildList([]),
  'GET /consents': buildList([]),
  'GET /departments': buildList([STORE, KITCHEN]),
  'GET /employees': buildList([EMPLOYEE]),
  'GET /employees/employee-1': EMPLOYEE,
  'GET /tax-cities': buildList([]),
};
const HR_SESSION = buildSession({ role: 'hr' });
const WORKER_SESSION = buildSession({ role: 'employee', employeeId: EMPLOYEE.id });

function renderWithEmployee(Screen, { responses, ...options } = {}) {
  return renderScreen(Screen, {
    params: { employeeId: EMPLOYEE.id },
    responses: { ...RESPONSES, ...responses },
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the directory', () => {
  test('shows no matches, and no create action, for a search without results', async () => {
    await renderWithEmployee(PeopleScreen, {
      responses: { 'GET /employees': ({ query }) => buildList(query.search ? [] : [EMPLOYEE]) },
    });

    fireEvent.changeText(screen.getByRole('searchbox'), 'swj');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(screen.queryByText('Add the first employee')).toBeNull();
  });

  test('requests the selected worker type', async () => {
    const { api } = await renderWithEmployee(PeopleScreen);

    await pressButton('Type: All');
    fireEvent.press(screen.getByText('Part-time'));

    await waitFor(() => expect(api.listRequests('GET /employees').at(-1).query.workerType).toBe('parttime'));
  });
});

test('the org tree shows the children and people of an expanded department', async () => {
  await renderWithEmployee(PeopleScreen, { params: { view: 'organization' } });

  fireEvent.press(await screen.findByText('Store'));

  expect(await screen.findByText('Nina Li')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
});

describe('the edit form', () => {
  test('sends only the edited field', async () => {
    const { api, onNavigate } = await renderWithEmployee(EmployeeFormScreen, {
      responses: { 'PATCH /employees/employee-1': EMPLOYEE },
    });

    fireEvent.changeText(await screen.findByLabelText('Job title'), 'Cook');
    await pressButton('Save');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(api.listRequests('PATCH /employees/employee-1')[0].body).toEqual({ jobTitle: 'Cook' });
  });

  test('asks for the effective month once the city changes', async () => {
    await renderWithEmployee(EmployeeFormScreen);

    fireEvent.changeText(await screen.findByLabelText('Tax city'), 'Beijing');

    expect(await screen.findByRole('button', { name: /^Changes apply from/ })).toBeOnTheScreen();
  });
});

test('the employee form refers HR to an Admin for the first attendance rule', async () => {
  await renderWithEmployee(EmployeeFormScreen, { params: {}, session: HR_SESSION });

  await pressButton(/^Attendance rule/);

  expect(await screen.findByText('Ask an Admin to add one.')).toBeOnTheScreen();
});

test('the profile fetches the full ID number on request', async () => {
  await renderWithEmployee(MyProfileScreen, {
    session: WORKER_SESSION,
    responses: { 'POST /employees/employee-1/reveal': { value: '11010519491231002X' } },
  });

  await pressButton('Show Resident ID');

  expect(await screen.findByText('11010519491231002X')).toBeOnTheScreen();
});

describe('payout accounts', () => {
  test('ask a worker for consent before the form opens', async () => {
    await renderWithEmployee(PayoutAccountsScreen, { session: WORKER_SESSION });

    await pressButton('Add bank account');

    expect(await screen.findByText('Use of your payout account')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bank account number')).toBeNull();
  });

  test('open the form for HR without consent', async () => {
    await renderWithEmployee(PayoutAccountsScreen);

    await pressButton('Add bank account');

    expect(await screen.findByLabelText('Bank account number')).toBeOnTheScreen();
  });
});

describe('the roster import', () => {
  const REPORT = {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    errorCount: 0,
    errors: [],
    rows: [{ ...EMPLOYEE, rowNumber: 2, isNew: true }],
    newDepartments: [],
    blankFields: [],
    unrecognizedColumns: [],
    ignoredSheets: [],
  };

  async function chooseRoster(response) {
    const device = createFakeDevice();
    device.files.pickDocument.mockResolvedValue({ uri: 'file:///roster.xlsx', name: 'roster.xlsx' });
    device.files.uploadFile.mockResolvedValue({ status: 201, body: { url: '/files/1' } });
    const { api } = await renderScreen(RosterImportScreen, {
      device,
      responses: { ...RESPONSES, 'POST /employee-imports': response },
    });
    await pressButton('Choose a file');
    return api;
  }

  test('writes only after the preview is confirmed', async () => {
    const api = await chooseRoster(REPORT);

    await pressButton('Import 1 person');

    expect(await screen.findByText('1 added, 0 updated.')).toBeOnTheScreen();
    expect(api.listRequests('POST /employee-imports').map(request => request.body.dryRun)).toEqual([
      true,
      false,
    ]);
  });

  test('lists an error by row and column, and offers no import', async () => {
    await chooseRoster({
      ...REPORT,
      errorCount: 1,
      errors: [{ rowNumber: 3, columnName: 'Hire date', message: 'No such date.' }],
    });

    expect(await screen.findByText('Row 3 · Hire date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import 1 person' })).toBeNull();
  });

  test('asks for the city that the file lacks', async () => {
    const api = await chooseRoster({ ...REPORT, errorCount: 1, blankFields: ['taxCity'], defaults: {} });

    await pressButton('Fill in');
    fireEvent.changeText(await screen.findByLabelText(/^Tax city/), 'Hangzhou');
    await pressButton('Preview again');

    await waitFor(() =>
      expect(api.listRequests('POST /employee-imports').at(-1).body.defaults.taxCity).toBe('杭州'),
    );
  });

  test('imports the sheet that the user chooses', async () => {
    const api = await chooseRoster({ ...REPORT, sheetName: 'North', ignoredSheets: ['South'] });

    await pressButton('Choose another sheet');
    fireEvent.press(await screen.findByText('South'));
    await waitFor(() => expect(api.listRequests('POST /employee-imports')).toHaveLength(2));
    await pressButton('Import 1 person');

    await screen.findByText('Import complete');
    expect(api.listRequests('POST /employee-imports').at(-1).body).toMatchObject({
      sheetName: 'South',
      dryRun: false,
    });
  });

  test('offers a retry for a refused file', async () => {
    await chooseRoster(
      buildRefusal(422, { code: 'spreadsheet_unreadable', message: 'This file cannot be read.' }),
    );

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

test("lists the signed-in employee's own activity", async () => {
  const auditEntry = { title: 'Evidence exported', changes: [], createdAt: '2026-03-02T01:00:00Z' };
  await renderScreen(MyActivityScreen, {
    session: buildSession({ role: 'employee', employeeId: EMPLOYEE.id }),
    responses: { 'GET /employees/employee-1/activity': buildList([{ id: '1', auditEntry }]) },
  });

  expect(await screen.findByText('Evidence exported')).toBeOnTheScreen();
});
