import { MAX_BULK_COUNT } from '@lingban/domain/attendance/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavigationItem } from '../../../components/NavigationItem';
import { ActionButton, AppText, PagedList, ScreenLayout, SelectableItem } from '../../../components/ui';
import { toggleValue } from '../../../utils/toggleValue';

/**
 * A list screen whose rows open their record, or are ticked for the bulk `renderActions(selectedItems, onDone)`.
 * `describeItem(item)` returns the props of a NavigationItem, and `isSelectable`.
 */
export function SelectionList({
  query,
  getItemKey,
  describeItem,
  renderActions,
  header,
  empty,
  ...layoutProps
}) {
  const { t } = useTranslation();
  // Null outside selection mode.
  const [selectedKeys, setSelectedKeys] = useState(null);
  const selectableItems = (query.data ?? []).filter(item => describeItem(item).isSelectable);
  const selectedItems = selectableItems.filter(item => selectedKeys?.includes(getItemKey(item)));
  const endSelection = () => setSelectedKeys(null);

  function renderItem(item) {
    const { isSelectable, screen, params, ...itemProps } = describeItem(item);
    const key = getItemKey(item);
    return selectedKeys && isSelectable ? (
      <SelectableItem
        {...itemProps}
        isMultiple
        isSelected={selectedKeys.includes(key)}
        onPress={() => setSelectedKeys(keys => toggleValue(keys, key))}
      />
    ) : (
      <NavigationItem {...itemProps} screen={screen} params={params} />
    );
  }

  const footer = selectedKeys ? (
    <>
      <View className="-mx-4 -mt-2 flex-row items-center justify-between">
        <ActionButton
          label={t('approvals.selection.selectAll')}
          variant="text"
          onPress={() => setSelectedKeys(selectableItems.slice(0, MAX_BULK_COUNT).map(getItemKey))}
        />
        <AppText color="secondary">
          {t('approvals.selection.selected', { selectedCount: selectedItems.length })}
        </AppText>
        <ActionButton label={t('common.cancel')} variant="text" onPress={endSelection} />
      </View>
      {renderActions(selectedItems, endSelection)}
    </>
  ) : (
    selectableItems.length > 1 && (
      <ActionButton
        label={t('approvals.selection.start')}
        icon="check-square"
        variant="secondary"
        onPress={() => setSelectedKeys([])}
      />
    )
  );
  return (
    <ScreenLayout {...layoutProps} footer={footer} isScrollable={false}>
      <PagedList
        query={query}
        getItemKey={getItemKey}
        renderItem={renderItem}
        header={header}
        empty={empty}
      />
    </ScreenLayout>
  );
}
