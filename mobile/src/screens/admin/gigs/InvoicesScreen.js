import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GigTaskItem } from '../../../components/gigs';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { IconAction, PagedList, ScreenLayout, SearchInput, SegmentedControl } from '../../../components/ui';
import { useShareDownload } from '../../../services/files.service';
import { useGigTasks } from '../../../services/gigTasks.service';
import { useInvoices } from '../../../services/invoices.service';
import { joinDetails } from '../../../utils/joinDetails';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

function UninvoicedTaskList({ search, emptyAction }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useGigTasks({ needsInvoice: true, search })}
      empty={
        <SearchPlaceholder
          isFiltered={search !== ''}
          icon="check-circle"
          title={t('gigs.invoice.noneMissing')}
          message={t('gigs.invoice.emptyMessage')}
          action={emptyAction}
        />
      }
      renderItem={task => (
        <GigTaskItem
          task={task}
          amount={task.invoiceableAmount}
          screen={task.status === 'accepted' ? 'GigSettlement' : 'GigTask'}
        />
      )}
    />
  );
}

function InvoiceList({ search, emptyAction }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useInvoices({ search })}
      empty={
        <SearchPlaceholder
          isFiltered={search !== ''}
          icon="file-text"
          title={t('gigs.invoice.emptyTitle')}
          message={t('gigs.invoice.emptyMessage')}
          action={emptyAction}
        />
      }
      renderItem={({ id, invoiceNo, invoiceType, issuer, amount }) => (
        <NavigationItem
          title={invoiceNo}
          subtitle={joinDetails(
            formatYuan(amount),
            invoiceType && t(`gigs.invoice.types.${invoiceType}`),
            issuer,
          )}
          screen="Invoice"
          params={{ invoiceId: id }}
        />
      )}
    />
  );
}

export function InvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('missing');
  const [search, setSearch] = useState('');
  const shareDownload = useShareDownload();
  const title = t('gigs.invoice.listTitle');
  const emptyAction = { label: t('gigs.form.create'), onPress: () => navigation.navigate('GigTaskForm') };
  const listProps = { search, emptyAction };
  return (
    <ScreenLayout
      title={title}
      actions={
        <IconAction
          icon="share"
          label={t('common.export')}
          isDisabled={shareDownload.isPending}
          onPress={() => shareDownload.mutate({ url: '/invoices/export', name: `${title}.xlsx` })}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            options={buildTranslatedOptions(t, 'gigs.invoice.tabs', ['missing', 'recorded'])}
            value={tab}
            onChange={setTab}
          />
          <SearchInput onSearch={setSearch} />
        </>
      }
      isScrollable={false}
    >
      {tab === 'missing' ? <UninvoicedTaskList {...listProps} /> : <InvoiceList {...listProps} />}
    </ScreenLayout>
  );
}
