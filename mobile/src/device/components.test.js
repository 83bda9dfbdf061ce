import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SheetHost, SheetProvider } from '../components/ui/SheetPortal';
import { DateTimePicker as AndroidDateTimePicker } from './DateTimePicker.android';
import { DateTimePicker as IosDateTimePicker } from './DateTimePicker.ios';
import { PdfViewer } from './PdfViewer';
import { QrScanner } from './QrScanner';
import { SignaturePad } from './SignaturePad';
import { WebView } from './WebView';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera' }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function buildPickerProps(overrides) {
  return {
    mode: 'date',
    value: '2026-03-08',
    language: 'en',
    title: 'Hire date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('DateTimePicker on Android', () => {
  function openDialog(props) {
    render(<AndroidDateTimePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test.each([
    ['date', '1988-04-17'],
    ['time', '00:30'],
  ])('confirms the unchanged %s %s', (mode, value) => {
    const props = buildPickerProps({ mode, value });
    const dialog = openDialog(props);

    dialog.onValueChange({}, dialog.value);

    expect(props.onConfirm).toHaveBeenCalledWith(value);
  });

  test('shows the value in GMT', () => {
    const dialog = openDialog(buildPickerProps({ mode: 'time', value: '22:30' }));

    expect(dialog).toMatchObject({ timeZoneName: 'GMT', value: new Date('2000-01-01T22:30:00Z') });
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    const props = buildPickerProps();

    openDialog(props)[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reset the dialog when the parent passes new callbacks', () => {
    openDialog(buildPickerProps());

    screen.rerender(<AndroidDateTimePicker {...buildPickerProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    openDialog(buildPickerProps());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('DateTimePicker on iOS', () => {
  function selectDate(props, timestamp) {
    render(
      <SheetProvider>
        <IosDateTimePicker {...props} />
        <SheetHost />
      </SheetProvider>,
    );
    fireEvent(screen.getByLabelText(props.title), 'valueChange', {}, new Date(timestamp));
  }

  test('confirms the selected date', () => {
    const props = buildPickerProps();
    selectDate(props, '2026-12-31T12:00:00Z');

    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2026-12-31');
  });

  test('discards the selected date on cancel', () => {
    const props = buildPickerProps();
    selectDate(props, '2026-12-31T12:00:00Z');

    fireEvent.press(screen.getByText('Cancel'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('SignaturePad', () => {
  const DATA_URL = 'data:image/png;base64,iVBORw0K';

  function renderSignaturePad() {
    const props = { ref: createRef(), onChange: jest.fn(), onDrawingChange: jest.fn() };
    const canvas = {
      readSignature: () => screen.root.props.onOK(DATA_URL),
      clearSignature: () => screen.root.props.onClear(),
    };
    render(<SignaturePad {...props} />, { createNodeMock: () => canvas });
    return props;
  }

  test('reports the start and the end of a stroke', () => {
    const { onDrawingChange } = renderSignaturePad();

    fireEvent(screen.root, 'begin');
    fireEvent(screen.root, 'end');

    expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
  });

  test('reports the image after a stroke', () => {
    const { onChange } = renderSignaturePad();

    fireEvent(screen.root, 'end');

    expect(onChange).toHaveBeenCalledWith(DATA_URL);
  });

  test('reports null after clear', () => {
    const { ref, onChange } = renderSignaturePad();

    ref.current.clear();

    expect(onChange).toHaveBeenCalledWith(null);
  });
});

describe('WebView', () => {
  const FORM_URL = 'https://hr.example.com/apply/abc';

  test('loads url in incognito mode', () => {
    render(<WebView url={FORM_URL} onError={jest.fn()} />);

    expect(screen.root.props).toMatchObject({ source: { uri: FORM_URL }, incognito: true });
  });

  test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'calls onError after %s',
    eventName => {
      const onError = jest.fn();
      render(<WebView url={FORM_URL} onError={onError} />);

      fireEvent(screen.root, eventName, { nativeEvent: {} });

      expect(onError).toHaveBeenCalledWith();
    },
  );
});

test('QrScanner reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);

  fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'lingban://join/ABCD2345' } });

  expect(onScan).toHaveBeenCalledWith('lingban://join/ABCD2345');
});

test('PdfViewer passes uri and onError to the native view', () => {
  const onError = jest.fn();

  render(<PdfViewer uri="file:///cache/payslip.pdf" onError={onError} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/payslip.pdf' },
    trustAllCerts: false,
    onError,
  });
});
