import { parseInvoiceQrCode } from '@lingban/domain/invoices/invoiceQrCode';
import { INVOICE_TYPES } from '@lingban/domain/invoices/schemas';
import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormFileInput, FormSelect, FormTextInput } from '../../../components/form';
import { QrScannerSheet } from '../../../components/QrScannerSheet';
import { ActionButton, InlineAlert } from '../../../components/ui';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function InvoiceFields({ amountHint }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [isScanning, setScanning] = useState(false);
  const [scanAlert, setScanAlert] = useState(null);

  function applyScan(text) {
    const invoice = parseInvoiceQrCode(text);
    if (!invoice) {
      setScanAlert({ color: 'warning', message: t('gigs.invoice.scanFailed') });
      return;
    }
    const { amountBeforeVat, ...fields } = invoice;
    for (const [name, value] of Object.entries(fields)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    setScanAlert({
      title: amountBeforeVat && t('gigs.invoice.scannedBeforeVat', { amount: formatYuan(amountBeforeVat) }),
      message: t('gigs.invoice.scanned'),
    });
  }

  return (
    <>
      <ActionButton
        icon="maximize"
        variant="secondary"
        label={t('gigs.invoice.scan')}
        onPress={() => setScanning(true)}
      />
      {scanAlert && <InlineAlert {...scanAlert} />}
      <FormTextInput
        name="invoiceNo"
        label={t('gigs.invoice.number')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormSelect
        name="invoiceType"
        label={t('gigs.invoice.type')}
        options={buildTranslatedOptions(t, 'gigs.invoice.types', INVOICE_TYPES)}
        isOptional
      />
      <FormTextInput name="issuer" label={t('gigs.invoice.issuer')} isOptional />
      <FormTextInput
        name="amount"
        label={t('gigs.invoice.amount')}
        hint={amountHint}
        inputMode="decimal"
        isOptional
      />
      <FormTextInput name="vatAmount" label={t('gigs.invoice.vatAmount')} inputMode="decimal" isOptional />
      <FormDateInput name="issueDate" label={t('gigs.invoice.issueDate')} isOptional />
      <FormTextInput
        name="invoiceCode"
        label={t('gigs.invoice.code')}
        hint={t('gigs.invoice.codeHint')}
        inputMode="numeric"
        isOptional
      />
      <FormFileInput name="attachmentUrl" label={t('gigs.invoice.attachment')} isOptional />
      {isScanning && (
        <QrScannerSheet
          title={t('gigs.invoice.scan')}
          onScan={applyScan}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
