import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { EmptyPlaceholder } from './EmptyPlaceholder';
import { ListSection } from './ListSection';
import { SelectableItem } from './SelectableItem';

/** Each option is `{ value, label, description? }`. A single choice closes the sheet. */
export function OptionSheet({
  title,
  options,
  selectedValues,
  isMultiple = false,
  emptyMessage,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();

  function selectOption(value) {
    if (!isMultiple) {
      onClose();
    }
    onSelect(value);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={isMultiple && <ActionButton label={t('common.done')} onPress={onClose} />}
    >
      {options.length === 0 && <EmptyPlaceholder title={t('common.noOptions')} message={emptyMessage} />}
      <ListSection>
        {options.map(({ value, label, description }) => (
          <SelectableItem
            key={String(value)}
            title={label}
            subtitle={description}
            isMultiple={isMultiple}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectOption(value)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
