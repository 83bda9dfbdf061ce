import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentStatusIndicator } from '../../../components/payments';
import {
  ActionButton,
  EmptyPlaceholder,
  ListItem,
  MenuSheet,
  PagedList,
  QueryBoundary,
  ScreenLayout,
  SearchInput,
} from '../../../components/ui';
import { useBankFile, useBankFileLines } from '../../../services/bankFiles.service';
import { BankFileSummary } from './BankFileSummary';
import { useBankResultActions } from './useBankResultActions';

export function BankFileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bankFileId } = route.params;
  const [search, setSearch] = useState('');
  const [menu, setMenu] = useState(null);
  const bankFileQuery = useBankFile(bankFileId);
  const linesQuery = useBankFileLines(bankFileId, search);
  const { listFileActions, listLineActions } = useBankResultActions(bankFileId);

  function openFileMenu() {
    const importAction = {
      label: t('payments.bank.import'),
      icon: 'upload',
      onPress: () => navigation.navigate('BankResultImport', { bankFileId }),
    };
    setMenu({
      title: t('payments.bank.recordResults'),
      actions: [importAction, ...listFileActions(bankFileQuery.data)],
    });
  }

  function renderLine(line) {
    const openLineMenu = () => setMenu({ title: line.payeeName, actions: listLineActions(line) });
    return (
      <ListItem
        title={line.payeeName}
        subtitle={[line.bankName, line.account].filter(Boolean).join(' ')}
        value={formatYuan(line.amount)}
        status={<PaymentStatusIndicator status={line.status} />}
        onPress={line.status === 'failed' ? undefined : openLineMenu}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('payments.channels.bank_file')}
      isScrollable={false}
      toolbar={<SearchInput onSearch={setSearch} />}
      footer={
        bankFileQuery.data?.pendingCount > 0 && (
          <ActionButton label={t('payments.bank.recordResults')} onPress={openFileMenu} />
        )
      }
    >
      <QueryBoundary query={bankFileQuery}>
        {bankFile => (
          <PagedList
            query={linesQuery}
            header={!search && <BankFileSummary bankFile={bankFile} />}
            renderItem={renderLine}
            empty={<EmptyPlaceholder title={t('common.noResults')} />}
          />
        )}
      </QueryBoundary>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </ScreenLayout>
  );
}
