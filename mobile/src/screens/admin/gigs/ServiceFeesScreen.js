import { getMonth } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeItem } from '../../../components/gigs';
import { MonthSelector } from '../../../components/MonthSelector';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  IconAction,
  MenuSheet,
  PagedList,
  ScreenLayout,
  SearchInput,
  SegmentedControl,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useShareDownload } from '../../../services/files.service';
import { useServiceFees } from '../../../services/serviceFees.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';

function ExportAction({ month }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const shareDownload = useShareDownload();
  const [isOpen, setOpen] = useState(false);

  function buildAction(kind) {
    const label = t(`gigs.fees.exports.${kind}`);
    const download = { url: '/service-fees/export', params: { kind, month }, name: `${label} ${month}.xlsx` };
    return { icon: 'download', label, onPress: () => shareDownload.mutate(download) };
  }

  return (
    <>
      <IconAction
        icon="share"
        label={t('common.export')}
        isDisabled={shareDownload.isPending}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={formatMonth(month)}
          actions={['fees', 'withholding'].map(buildAction)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ServiceFeesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [tab, setTab] = useState(route.params?.tab ?? 'month');
  const [month, setMonth] = useState(currentMonth);
  const [search, setSearch] = useState('');
  const feesQuery = useServiceFees(tab === 'month' ? { month, search } : { isPayable: true, search });
  const toolbar = (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'gigs.fees.tabs', ['month', 'payable'])}
        value={tab}
        onChange={setTab}
      />
      <SearchInput onSearch={setSearch} />
      {tab === 'month' && <MonthSelector month={month} maxMonth={currentMonth} onChange={setMonth} />}
    </>
  );
  return (
    <ScreenLayout
      title={t('gigs.fees.listTitle')}
      actions={tab === 'month' && <ExportAction month={month} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={feesQuery}
        empty={
          <SearchPlaceholder
            isFiltered={search !== ''}
            icon="send"
            title={tab === 'month' ? t('gigs.fees.emptyMonth') : t('gigs.fees.nothingToPay')}
            message={t('gigs.fees.emptyMessage')}
            action={{ label: t('gigs.form.create'), onPress: () => navigation.navigate('GigTaskForm') }}
          />
        }
        renderItem={fee => (
          <FeeItem
            fee={fee}
            title={fee.payeeName}
            detail={fee.title}
            onPress={() => navigation.navigate('FeePayment', { batchId: fee.batchId })}
          />
        )}
      />
    </ScreenLayout>
  );
}
