import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, BottomSheet, EmptyPlaceholder, PagedList, SearchInput, SelectableItem } from './ui';

/** Picks from a paged `query`. `describeRecord(record)` returns `{ title, subtitle }`. A single choice closes the sheet. */
export function RecordPickerSheet({
  title,
  query,
  describeRecord,
  selectedIds = [],
  isMultiple = false,
  emptyMessage,
  toolbar,
  footer,
  onSearch,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();

  function selectRecord(record) {
    if (!isMultiple) {
      onClose();
    }
    onSelect(record);
  }

  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      onClose={onClose}
      footer={footer ?? (isMultiple && <ActionButton label={t('common.done')} onPress={onClose} />)}
    >
      <View className="px-4">
        <SearchInput onSearch={onSearch} />
        {toolbar}
      </View>
      <PagedList
        query={query}
        empty={<EmptyPlaceholder icon="search" title={t('common.noResults')} message={emptyMessage} />}
        renderItem={record => (
          <SelectableItem
            {...describeRecord(record)}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(record.id)}
            onPress={() => selectRecord(record)}
          />
        )}
      />
    </BottomSheet>
  );
}
