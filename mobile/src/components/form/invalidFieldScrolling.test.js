import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';
import { SupervisorsField } from '../../screens/admin/gigs/SupervisorsField';
import { FormCredentialInput } from '../../screens/admin/payments/FormCredentialInput';
import { useApiMutation } from '../../services/apiHooks';
import { buildRefusal } from '../../testing/apiStub';
import { renderScreen } from '../../testing/renderScreen';
import {
  FormDateInput,
  FormFileInput,
  FormPhotoInput,
  FormScreen,
  FormSegmentedControl,
  FormSelect,
  FormSheet,
  FormSiteInput,
  FormSwitch,
  useSchemaForm,
} from '.';

// React Native's Jest preset makes both of these mock functions.
const { measureLayout } = View.prototype;
const { scrollTo } = ScrollView.prototype;

beforeEach(() => {
  scrollTo.mockClear();
  measureLayout.mockImplementation((container, onSuccess) => onSuccess(0, 1000));
});

async function submitForm(
  input,
  { name = 'value', valueSchema, value = null, responses, FormLayout = FormScreen },
) {
  function InputScreen() {
    const form = useSchemaForm(z.object({ [name]: valueSchema }), { [name]: value });
    const saveValues = useApiMutation((httpClient, values) => httpClient.post('/values', values));
    return (
      <FormLayout title="Form" form={form} onSubmit={saveValues.mutateAsync}>
        {input}
      </FormLayout>
    );
  }
  await renderScreen(InputScreen, { responses });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test.each([
  ['date', <FormDateInput name="value" label="Value" />],
  ['file', <FormFileInput name="value" label="Value" />],
  ['segmented', <FormSegmentedControl name="value" label="Value" options={[]} />],
  ['select', <FormSelect name="value" label="Value" options={[]} />],
  ['site', <FormSiteInput latName="value" lngName="lng" label="Value" />],
  ['switch', <FormSwitch name="value" label="Value" />],
])('scrolls to a %s field that fails the schema', async (kind, input) => {
  await submitForm(input, { valueSchema: z.never() });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});

test('scrolls to a photo field without photos', async () => {
  await submitForm(<FormPhotoInput name="value" label="Value" maxCount={1} />, {
    valueSchema: z.array(z.string()).min(1),
    value: [],
  });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});

test('scrolls to an invalid supervisors field', async () => {
  await submitForm(<SupervisorsField supervisors={[]} />, { name: 'supervisorIds', valueSchema: z.never() });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});

test('scrolls to an invalid credential field that holds a file', async () => {
  await submitForm(<FormCredentialInput name="value" label="Value" />, {
    valueSchema: z.never(),
    value: { name: 'key.txt' },
  });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});

test('scrolls to an invalid field in a sheet', async () => {
  await submitForm(<FormDateInput name="value" label="Value" />, {
    valueSchema: z.never(),
    FormLayout: FormSheet,
  });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});

test('scrolls to a field that the server refuses', async () => {
  const refusal = buildRefusal(422, { code: 'invalid', message: 'Refused.', fields: { value: 'Too early' } });

  await submitForm(<FormDateInput name="value" label="Value" />, {
    valueSchema: z.null(),
    responses: { 'POST /values': refusal },
  });

  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});
