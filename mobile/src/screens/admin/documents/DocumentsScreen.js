import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from '@lingban/domain/documents/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DocumentItem } from '../../../components/DocumentItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  ActionButton,
  FilterChip,
  IconAction,
  MenuSheet,
  PagedList,
  ScreenLayout,
  SearchInput,
} from '../../../components/ui';
import { useDocuments } from '../../../services/documents.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function DocumentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(route.params?.status);
  const [kind, setKind] = useState(route.params?.kind);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const documentsQuery = useDocuments({ search, status, kind });
  const newDocumentAction = {
    label: t('documents.newDocument'),
    onPress: () => navigation.navigate('DocumentForm'),
  };

  const actions = <IconAction icon="plus" label={t('common.add')} onPress={() => setMenuOpen(true)} />;
  const toolbar = (
    <>
      <SearchInput placeholder={t('documents.searchPlaceholder')} onSearch={setSearch} />
      <View className="flex-row gap-2">
        <FilterChip
          label={t('documents.status')}
          options={buildTranslatedOptions(t, 'documents.statuses', ['unsigned', ...DOCUMENT_STATUSES])}
          value={status}
          onChange={setStatus}
        />
        <FilterChip
          label={t('documents.kind')}
          options={buildTranslatedOptions(t, 'documents.kinds', DOCUMENT_KINDS)}
          value={kind}
          onChange={setKind}
        />
        <ActionButton
          variant="text"
          className="-mr-3 ml-auto"
          label={t('documents.templates.title')}
          onPress={() => navigation.navigate('DocumentTemplates')}
        />
      </View>
    </>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search || status || kind)}
      icon="file-text"
      title={t('documents.emptyTitle')}
      message={t('documents.emptyMessage')}
      action={newDocumentAction}
    />
  );

  return (
    <ScreenLayout title={t('documents.title')} actions={actions} toolbar={toolbar} isScrollable={false}>
      <PagedList
        query={documentsQuery}
        empty={empty}
        renderItem={document => <DocumentItem document={document} showsRecipient />}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('common.add')}
          actions={[
            { ...newDocumentAction, icon: 'edit-3' },
            {
              label: t('documents.batch.title'),
              icon: 'users',
              onPress: () => navigation.navigate('DocumentBatchForm'),
            },
            {
              label: t('documents.paper.title'),
              icon: 'upload',
              onPress: () => navigation.navigate('PaperDocumentForm'),
            },
          ]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
