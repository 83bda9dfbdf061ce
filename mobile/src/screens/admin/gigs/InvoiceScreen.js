import { invoiceSchema } from '@lingban/domain/invoices/schemas';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { NavigationItem } from '../../../components/NavigationItem';
import { QueryScreen } from '../../../components/QueryScreen';
import { ListItem, ListSection } from '../../../components/ui';
import { useInvoice, useUpdateInvoice } from '../../../services/invoices.service';
import { joinDetails } from '../../../utils/joinDetails';
import { useSaveAndClose } from '../payrollSettings/useSaveAndClose';
import { InvoiceFields } from './InvoiceFields';

function InvoiceForm({ invoice }) {
  const { t } = useTranslation();
  const form = useSchemaForm(invoiceSchema, invoice);
  const saveInvoice = useSaveAndClose(useUpdateInvoice(invoice.id));
  const { usedAmount, taskTitles, attachmentUrl, attachmentName } = invoice;
  return (
    <FormScreen title={t('gigs.invoice.title')} form={form} onSubmit={saveInvoice}>
      <ListSection>
        <ListItem
          title={t('gigs.invoice.usedAmount')}
          subtitle={joinDetails(...taskTitles)}
          value={formatYuan(usedAmount)}
        />
        {attachmentUrl && (
          <NavigationItem
            icon="paperclip"
            title={attachmentName}
            screen="FileViewer"
            params={{ url: attachmentUrl, name: attachmentName }}
          />
        )}
      </ListSection>
      <InvoiceFields />
    </FormScreen>
  );
}

export function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('gigs.invoice.title')} query={useInvoice(route.params.invoiceId)}>
      {invoice => <InvoiceForm invoice={invoice} />}
    </QueryScreen>
  );
}
