import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryItem } from '../../../components/AuditEntryItem';
import { EmptyPlaceholder, PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { useAuditEntries } from '../../../services/audit.service';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const entriesQuery = useAuditEntries({ search });
  return (
    <ScreenLayout
      title={t('menu.auditLog')}
      isScrollable={false}
      toolbar={<SearchInput placeholder={t('members.audit.searchPlaceholder')} onSearch={setSearch} />}
    >
      <PagedList
        query={entriesQuery}
        empty={<EmptyPlaceholder icon="search" title={t('common.noResults')} />}
        renderItem={entry => (
          <AuditEntryItem entry={entry} subjects={[entry.employeeName, entry.recordName]} />
        )}
      />
    </ScreenLayout>
  );
}
