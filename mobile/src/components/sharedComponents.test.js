import { fileUrlSchema } from '@lingban/domain/validation/fields';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { z } from 'zod';
import { useApiMutation, useApiQuery } from '../services/apiHooks';
import { buildRefusal } from '../testing/apiStub';
import { createFakeDevice } from '../testing/fakeDevice';
import { renderScreen, renderWithProviders } from '../testing/renderScreen';
import { CalendarDay } from './CalendarDay';
import { FormFileInput, FormScreen, FormSheet, FormTextInput, useSchemaForm } from './form';
import { OneTimeCodeFields } from './OneTimeCodeFields';
import { ActionButton, AppText, BottomSheet, MenuSheet, QueryBoundary, useConfirmation } from './ui';

const COMPANY = { name: 'Green Field' };

function withholdResponse() {
  return new Promise(() => {});
}

describe('QueryBoundary', () => {
  function CompanyScreen() {
    return (
      <QueryBoundary query={useApiQuery('/company')}>
        {company => <AppText>{company.name}</AppText>}
      </QueryBoundary>
    );
  }

  function renderOffline() {
    const device = createFakeDevice();
    device.network.setOnline(false);
    return renderScreen(CompanyScreen, { device, responses: { 'GET /company': COMPANY } });
  }

  test('shows a spinner while the request is pending', async () => {
    await renderScreen(CompanyScreen, { responses: { 'GET /company': withholdResponse } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('loads the data on a retry after an error', async () => {
    const refusal = buildRefusal(409, { code: 'conflict', message: 'Not now.' });
    const { api } = await renderScreen(CompanyScreen, { responses: { 'GET /company': refusal } });
    await screen.findByText('Not now.');
    api.responses['GET /company'] = COMPANY;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Green Field')).toBeOnTheScreen();
  });

  test('shows the offline state without a network', async () => {
    await renderOffline();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('loads the data when the network returns', async () => {
    const { device } = await renderOffline();

    act(() => device.network.setOnline(true));

    expect(await screen.findByText('Green Field')).toBeOnTheScreen();
  });
});

describe('BottomSheet', () => {
  function SheetsScreen() {
    const requestConfirmation = useConfirmation();
    const [isMenuOpen, setMenuOpen] = useState(false);
    const deleteAction = {
      label: 'Delete',
      onPress: () => requestConfirmation({ title: 'Delete it?', confirmLabel: 'Confirm' }),
    };
    return (
      <BottomSheet title="Details">
        <ActionButton label="More" onPress={() => setMenuOpen(true)} />
        {isMenuOpen && <MenuSheet title="Menu" actions={[deleteAction]} onClose={() => setMenuOpen(false)} />}
      </BottomSheet>
    );
  }

  async function openNestedSheet() {
    await renderScreen(SheetsScreen);
    fireEvent.press(screen.getByRole('button', { name: 'More' }));
  }

  test('renders a nested sheet in the Modal of its parent', async () => {
    await openNestedSheet();

    expect(screen.getByRole('heading')).toHaveTextContent('Menu');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('renders a confirmation above the open sheet, in the same Modal', async () => {
    await openNestedSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Delete it?');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('closes only the top sheet on Android back', async () => {
    await openNestedSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByRole('heading')).toHaveTextContent('Details');
  });
});

describe('CalendarDay', () => {
  test('limits the font scale so that three 12-point characters fit a 45-point cell', async () => {
    await renderScreen(() => <CalendarDay date="2026-03-02" description="行政班" caption="行政班" />);

    const { maxFontSizeMultiplier } = screen.getByText('行政班').props;

    expect(3 * 12 * maxFontSizeMultiplier).toBeLessThan(45);
  });
});

describe('OneTimeCodeFields', () => {
  function CodeScreen() {
    return (
      <FormScreen title="Code" form={useSchemaForm(z.object({ code: z.string() }), { code: '' })}>
        <OneTimeCodeFields />
      </FormScreen>
    );
  }

  test('counts time during which timers were paused toward the resend delay', async () => {
    const { device } = await renderScreen(CodeScreen);

    device.clock.getTime.mockReturnValue(new Date(device.clock.getTime().getTime() + 60_000));

    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });
});

describe('FormScreen', () => {
  test('hides the error toast when the form is submitted again', async () => {
    const onSubmit = jest.fn();
    function NameScreen() {
      const form = useSchemaForm(z.object({ name: z.string().min(1) }), { name: '' });
      return (
        <FormScreen title="Rename" form={form} onSubmit={onSubmit}>
          <FormTextInput name="name" label="Name" />
        </FormScreen>
      );
    }
    await renderScreen(NameScreen);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    const toast = await screen.findByText(/^Check the/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Kitchen');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    expect(toast).not.toBeOnTheScreen();
  });

  test('hides the validation toast when the form closes', async () => {
    function NameForm({ onClose }) {
      const form = useSchemaForm(z.object({ name: z.string().min(1) }), { name: '' });
      return (
        <FormScreen title="Rename" form={form}>
          <ActionButton label="Leave" onPress={onClose} />
        </FormScreen>
      );
    }
    function NameScreen() {
      const [isOpen, setOpen] = useState(true);
      return isOpen && <NameForm onClose={() => setOpen(false)} />;
    }
    await renderScreen(NameScreen);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Check the marked fields');

    fireEvent.press(screen.getByRole('button', { name: 'Leave' }));

    expect(screen.queryByText('Check the marked fields')).toBeNull();
  });

  async function submitRefusedForm(fieldName) {
    function NameScreen() {
      const form = useSchemaForm(z.object({ name: z.string() }), { name: 'Kitchen' });
      const saveName = useApiMutation((httpClient, values) => httpClient.post('/names', values));
      return (
        <FormScreen title="Rename" form={form} onSubmit={saveName.mutateAsync}>
          <FormTextInput name="name" label="Name" />
          {form.formState.isSubmitted && <AppText>Submitted</AppText>}
        </FormScreen>
      );
    }
    const message = 'This name is taken.';
    const refusal = buildRefusal(409, { code: 'name_taken', message, fields: { [fieldName]: message } });
    await renderScreen(NameScreen, { responses: { 'POST /names': refusal } });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Submitted');
  }

  test('shows a refusal once when its field is on the form', async () => {
    await submitRefusedForm('name');

    await waitFor(() => expect(screen.getByText('This name is taken.')).toBeOnTheScreen());
  });

  test('keeps the toast of a refusal whose field is not on the form', async () => {
    await submitRefusedForm('parentId');

    expect(screen.getByText('This name is taken.')).toBeOnTheScreen();
  });
});

describe('FormFileInput', () => {
  async function renderFailedUpload() {
    const onSubmit = jest.fn();
    function UploadScreen() {
      const form = useSchemaForm(z.object({ fileUrl: fileUrlSchema }), { fileUrl: null });
      return (
        <FormScreen title="Upload" form={form} onSubmit={onSubmit}>
          <FormFileInput name="fileUrl" label="File" />
        </FormScreen>
      );
    }
    const { device } = await renderScreen(UploadScreen);
    device.files.pickDocument.mockResolvedValue({ uri: 'file:///contract.pdf', name: 'contract.pdf' });
    device.files.uploadFile.mockRejectedValue(new Error('Connection reset'));
    fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
    await screen.findByText('"contract.pdf" was not uploaded.');
    return { device, onSubmit };
  }

  test('blocks submission after a failed upload', async () => {
    const { onSubmit } = await renderFailedUpload();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText('Check the marked fields');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('submits the URL of a retried upload', async () => {
    const fileUrl = '/files/00000000-0000-4000-8000-000000000000';
    const { device, onSubmit } = await renderFailedUpload();
    device.files.uploadFile.mockResolvedValue({ status: 201, body: { url: fileUrl } });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await waitFor(() => expect(screen.queryByText('"contract.pdf" was not uploaded.')).toBeNull());
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ fileUrl }));
  });
});

describe('FormSheet', () => {
  async function closeEditedSheet() {
    const onClose = jest.fn();
    function NameSheet() {
      const form = useSchemaForm(z.object({ name: z.string() }), { name: '' });
      return (
        <FormSheet title="Rename" form={form} onClose={onClose}>
          <FormTextInput name="name" label="Name" />
        </FormSheet>
      );
    }
    await renderScreen(NameSheet);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Kitchen');
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    return onClose;
  }

  test('stays open when the discard confirmation is cancelled', async () => {
    const onClose = await closeEditedSheet();

    fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes when the discard is confirmed', async () => {
    const onClose = await closeEditedSheet();

    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalled();
  });
});

describe('ErrorBoundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('mounts the app again after a rendering error', async () => {
    let shouldThrow = true;
    function FailingComponent() {
      if (shouldThrow) {
        throw new Error('Rendering failed');
      }
      return <AppText>Recovered</AppText>;
    }
    await renderWithProviders(<FailingComponent />);
    const restartButton = await screen.findByRole('button', { name: 'Restart' });
    shouldThrow = false;

    fireEvent.press(restartButton);

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });
});
