import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildList } from '../../../testing/apiStub';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { DocumentReadingScreen } from '../../employee/documents/DocumentReadingScreen';
import { DocumentSigningScreen } from '../../employee/documents/DocumentSigningScreen';
import { SelfServiceMenu } from '../../employee/home/SelfServiceMenu';
import { DocumentScreen } from '../../shared/documents/DocumentScreen';
import { DocumentBatchScreen } from './DocumentBatchScreen';
import { DocumentFormScreen } from './DocumentFormScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentTemplateFormScreen } from './DocumentTemplateFormScreen';

const DOCUMENT = {
  id: 'document-1',
  employeeId: 'employee-1',
  signerUserId: 'user-2',
  kind: 'contract',
  status: 'sent',
  title: '劳动合同',
  recipientName: 'Jack Wang',
  recipientPhone: '13900000001',
};

const SENT_BATCH = { totalCount: 50, draftCount: 0, queuedCount: 0, sentCount: 50, signedCount: 0 };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function expectNavigation(onNavigate, name, params) {
  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({ name, params });
}

function renderDocument(fields, user) {
  return renderScreen(DocumentScreen, {
    params: { documentId: DOCUMENT.id },
    session: buildSession(user),
    responses: { 'GET /documents/document-1': { ...DOCUMENT, ...fields } },
  });
}

describe('documents', () => {
  test('an empty list offers a new document', async () => {
    const { onNavigate } = await renderScreen(DocumentsScreen, {
      responses: { 'GET /documents': buildList([]) },
    });

    await pressButton('New document');

    expectNavigation(onNavigate, 'DocumentForm', undefined);
  });

  test('a draft with an incomplete record cannot be sent, and opens the record', async () => {
    const problems = [
      { code: 'document_record_incomplete', target: 'record', message: 'The record lacks an address.' },
    ];
    const { onNavigate } = await renderDocument({ status: 'draft', problems });

    await pressButton('Complete the record');

    expect(screen.getByRole('button', { name: 'Send for signing' })).toBeDisabled();
    expectNavigation(onNavigate, 'EmployeeForm', { employeeId: 'employee-1' });
  });

  test('a document for someone without an account offers an invitation', async () => {
    const { onNavigate } = await renderDocument({ signerUserId: null });

    await pressButton('Send an invitation');

    expectNavigation(onNavigate, 'InvitationForm', { employeeId: 'employee-1', phone: '13900000001' });
  });

  test('an HR user who has left can sign but not withdraw', async () => {
    await renderDocument({}, { id: 'user-2', role: 'hr', hasLeft: true });

    expect(await screen.findByRole('button', { name: 'Read and sign' })).toBeEnabled();
    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  test('a probation date is dropped when the template changes to one without it', async () => {
    const templates = [
      {
        id: 'first',
        name: 'Contract',
        kind: 'contract',
        formFields: [{ key: 'probationEnd', source: 'term', label: 'Probation' }],
      },
      { id: 'second', name: 'Agreement', kind: 'contract', formFields: [] },
    ];
    const { api } = await renderScreen(DocumentFormScreen, {
      params: {
        userId: '7b0c1d52-3f1e-4a55-9c0a-5d2f4b6e8a10',
        recipientName: 'Mark Ma',
        templateId: 'first',
      },
      responses: { 'GET /document-templates': buildList(templates), 'POST /documents': DOCUMENT },
    });
    await pressButton(/^Probation/);
    fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', '2026-04-01');
    await pressButton(/^Template/);
    fireEvent.press(screen.getByText('Agreement'));

    await pressButton('Create draft');

    await waitFor(() => expect(api.listRequests('POST /documents')).toHaveLength(1));
    expect(api.listRequests('POST /documents')[0].body).not.toHaveProperty('probationEnd');
  });

  test('a field is inserted into a template at the cursor', async () => {
    await renderScreen(DocumentTemplateFormScreen, { params: { template: { body: 'Dear , welcome' } } });
    fireEvent(await screen.findByLabelText('Text'), 'selectionChange', {
      nativeEvent: { selection: { end: 5 } },
    });

    await pressButton('Insert a field');
    fireEvent.press(await screen.findByText('Name'));

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Dear {{Name}}, welcome');
  });

  test('a field is appended to a template while the cursor is unknown', async () => {
    await renderScreen(DocumentTemplateFormScreen);
    fireEvent.changeText(await screen.findByLabelText('Text'), 'Dear ');

    await pressButton('Insert a field');
    fireEvent.press(await screen.findByText('Name'));

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Dear {{Name}}');
  });

  test('a batch shows its progress, then offers to send the drafts that remain', async () => {
    const batch = {
      title: '劳动合同',
      totalCount: 50,
      draftCount: 0,
      queuedCount: 30,
      sentCount: 20,
      signedCount: 0,
    };
    const { api } = await renderScreen(DocumentBatchScreen, {
      params: { batchId: 'batch-1' },
      responses: { 'GET /document-batches/batch-1': batch, 'GET /documents': buildList([]) },
    });
    await screen.findByText(/Sending: 20 of 50/);

    api.responses['GET /document-batches/batch-1'] = {
      ...batch,
      draftCount: 2,
      queuedCount: 0,
      sentCount: 48,
    };

    expect(await screen.findByRole('button', { name: 'Send 2 documents' })).toBeEnabled();
  });

  async function renderSentBatch() {
    const rendered = await renderScreen(DocumentBatchScreen, {
      params: { batchId: 'batch-1' },
      responses: { 'GET /document-batches/batch-1': SENT_BATCH, 'GET /documents': buildList([]) },
    });
    await screen.findByLabelText('Signed: 0');
    return rendered;
  }

  test("pull to refresh updates a batch's counts", async () => {
    const { api } = await renderSentBatch();
    api.responses['GET /document-batches/batch-1'] = { ...SENT_BATCH, sentCount: 49, signedCount: 1 };

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByLabelText('Signed: 1')).toBeOnTheScreen();
  });

  test('a search is limited to the open batch', async () => {
    const { api } = await renderSentBatch();

    fireEvent.changeText(screen.getByLabelText('Search'), 'Jack');

    await waitFor(() =>
      expect(api.listRequests('GET /documents').at(-1).query).toMatchObject({
        batchId: 'batch-1',
        search: 'Jack',
      }),
    );
  });

  test('a batch is not refetched after all its documents are deleted', async () => {
    const { api, onNavigate } = await renderScreen(DocumentBatchScreen, {
      params: { batchId: 'batch-1' },
      responses: {
        'GET /document-batches/batch-1': { ...SENT_BATCH, draftCount: 50, sentCount: 0 },
        'GET /documents': buildList([]),
        'DELETE /document-batches/batch-1/drafts': {},
      },
    });

    await pressButton('Delete');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    await waitFor(() => expect(screen.queryByLabelText('Draft: 50')).not.toBeOnTheScreen());
    expect(api.listRequests('GET /document-batches/batch-1')).toHaveLength(1);
  });

  test('the home menu marks a document that waits for a signature', async () => {
    await renderScreen(SelfServiceMenu, { responses: { 'GET /documents': buildList([DOCUMENT]) } });

    expect(await screen.findByText('To sign')).toBeOnTheScreen();
  });
});

describe('signing', () => {
  const params = {
    documentId: DOCUMENT.id,
    sha256: 'a'.repeat(64),
    fileUrl: '/files/1',
    fileName: '劳动合同.pdf',
  };

  test('the signer continues only after agreeing to the electronic form', async () => {
    const device = createFakeDevice();
    device.files.downloadFile.mockResolvedValue({
      status: 200,
      file: { uri: 'file:///1.pdf', mediaType: 'application/pdf' },
    });
    await renderScreen(DocumentReadingScreen, { params, device });
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();

    fireEvent(screen.getByRole('switch'), 'valueChange', true);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  test('a failed upload sends no code and keeps the signature for a retry', async () => {
    const { api, device } = await renderScreen(DocumentSigningScreen, {
      params,
      responses: { 'POST /documents/document-1/signing-code': {} },
    });
    device.files.uploadFile
      .mockRejectedValueOnce(new Error('Network request failed'))
      .mockResolvedValue({ status: 201, body: { url: '/files/2' } });
    fireEvent(await screen.findByTestId('SignaturePad'), 'change', 'data:image/png;base64,AAAA');
    await pressButton('Get the code');
    await screen.findByText(/Cannot connect/);

    await pressButton('Get the code');

    await screen.findByLabelText('Code');
    expect(api.listRequests('POST /documents/document-1/signing-code')).toHaveLength(1);
  });
});

describe('a Chinese title in English', () => {
  test("the list shows a built-in template's name", async () => {
    const document = { ...DOCUMENT, createdAt: '2026-03-02T01:00:00Z' };

    await renderScreen(DocumentsScreen, { responses: { 'GET /documents': buildList([document]) } });

    expect(await screen.findByText('Fixed-term contract\n2 Mar 2026')).toBeOnTheScreen();
  });

  test("the header shows a built-in template's name", async () => {
    await renderDocument();

    expect(await screen.findByRole('heading', { name: 'Fixed-term contract' })).toBeOnTheScreen();
  });

  test("the header keeps a paper document's title", async () => {
    await renderDocument({ isPaper: true, hasCustomTitle: true });

    expect(await screen.findByRole('heading', { name: '劳动合同' })).toBeOnTheScreen();
  });
});
