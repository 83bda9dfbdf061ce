import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionButton, AppText, QueryBoundary } from '../components/ui';
import { buildRefusal } from '../testing/apiStub';
import { renderScreen } from '../testing/renderScreen';
import { useApiQuery } from './apiHooks';
import { useDeleteEmployee } from './employees.service';
import { useCancelExit, useRehireEmployee, useStartExit } from './employment.service';
import { useResendInvitation, useRevokeInvitation } from './invitations.service';
import { useWithdrawHire } from './onboarding.service';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const EMPLOYEE_PATH = `/employees/${RECORD_ID}`;
const EXIT_PATH = `${EMPLOYEE_PATH}/exit`;
const INVITATION_PATH = `/invitations/${RECORD_ID}`;

function RecordStatus({ path }) {
  return <QueryBoundary query={useApiQuery(path)}>{() => <AppText>Loaded</AppText>}</QueryBoundary>;
}

test.each([
  {
    record: 'a revoked invitation',
    path: INVITATION_PATH,
    request: `DELETE ${INVITATION_PATH}`,
    useDeletion: useRevokeInvitation,
  },
  {
    record: 'a replaced invitation',
    path: INVITATION_PATH,
    request: 'POST /invitations',
    useDeletion: id => useResendInvitation({ id }),
  },
  {
    record: 'the history of a deleted employee',
    path: `${EMPLOYEE_PATH}/employment-history`,
    request: `DELETE ${EMPLOYEE_PATH}`,
    useDeletion: useDeleteEmployee,
  },
  {
    record: 'the checklist of a withdrawn hire',
    path: `${EMPLOYEE_PATH}/onboarding-checklist`,
    request: `POST ${EMPLOYEE_PATH}/withdraw-hire`,
    useDeletion: useWithdrawHire,
  },
  {
    record: 'the exit of a rehired employee',
    path: EXIT_PATH,
    request: `POST ${EMPLOYEE_PATH}/rehire`,
    useDeletion: useRehireEmployee,
  },
])('does not refetch $record', async ({ path, request, useDeletion }) => {
  function RecordScreen() {
    return (
      <>
        <RecordStatus path={path} />
        <ActionButton label="Delete" onPress={useDeletion(RECORD_ID).mutate} />
      </>
    );
  }
  const { api } = await renderScreen(RecordScreen, { responses: { [`GET ${path}`]: {}, [request]: {} } });
  await screen.findByText('Loaded');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText('This record has been deleted');
  await waitFor(() => expect(api.listRequests('GET /auth/session')).toHaveLength(2));

  expect(api.listRequests(`GET ${path}`)).toHaveLength(1);
});

test('does not refetch an exit when its screen regains focus after a rehire', async () => {
  const Stack = createNativeStackNavigator();
  function ExitScreen({ navigation }) {
    return (
      <>
        <RecordStatus path={EXIT_PATH} />
        <ActionButton label="Open" onPress={() => navigation.navigate('Rehire')} />
      </>
    );
  }
  function RehireScreen({ navigation }) {
    const { mutateAsync } = useRehireEmployee(RECORD_ID);
    return <ActionButton label="Rehire" onPress={() => mutateAsync().then(navigation.goBack)} />;
  }
  function ExitNavigator() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Exit" component={ExitScreen} />
        <Stack.Screen name="Rehire" component={RehireScreen} />
      </Stack.Navigator>
    );
  }
  const responses = { [`GET ${EXIT_PATH}`]: {}, [`POST ${EMPLOYEE_PATH}/rehire`]: {} };
  const { api } = await renderScreen(ExitNavigator, { responses });
  await screen.findByText('Loaded');
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Rehire' }));
  await screen.findByRole('button', { name: 'Open' });
  await waitFor(() => expect(api.listRequests('GET /auth/session')).toHaveLength(2));

  expect(api.listRequests(`GET ${EXIT_PATH}`)).toHaveLength(1);
});

test('loads an exit that is started after a cancelled one', async () => {
  function ExitScreen() {
    return (
      <>
        <RecordStatus path={EXIT_PATH} />
        <ActionButton label="Cancel" onPress={useCancelExit(RECORD_ID).mutate} />
        <ActionButton label="Start" onPress={useStartExit(RECORD_ID).mutate} />
      </>
    );
  }
  const responses = { [`GET ${EXIT_PATH}`]: {}, [`DELETE ${EXIT_PATH}`]: {}, [`POST ${EXIT_PATH}`]: {} };
  await renderScreen(ExitScreen, { responses });
  await screen.findByText('Loaded');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await screen.findByText('This record has been deleted');

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});

test('discards a cached record that the server no longer finds', async () => {
  function RecordScreen() {
    const query = useApiQuery(EMPLOYEE_PATH);
    return (
      <QueryBoundary query={query}>
        {() => <ActionButton label="Refresh" onPress={query.refetch} />}
      </QueryBoundary>
    );
  }
  const { api } = await renderScreen(RecordScreen, { responses: { [`GET ${EMPLOYEE_PATH}`]: {} } });
  const refreshButton = await screen.findByRole('button', { name: 'Refresh' });
  api.responses[`GET ${EMPLOYEE_PATH}`] = buildRefusal(404, { message: 'Not found.' });

  fireEvent.press(refreshButton);

  await screen.findByText('Not found.');
  expect(refreshButton).not.toBeOnTheScreen();
});
