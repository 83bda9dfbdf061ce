import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  BottomSheet,
  IconAction,
  InlineAlert,
  ListItem,
  ListSection,
  SelectableItem,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { ShiftTemplateSheet } from '../rules/ShiftTemplateSheet';

/** `onAssign(templateIds)` takes an entry of `assignedDays`, and returns a message if it is refused. */
export function DayAssignmentSheet({ row, date, shifts, onAssign, onClose }) {
  const { t } = useTranslation();
  const { formatShiftHours, formatWeekdayDate } = useFormatters();
  const [violationMessage, setViolationMessage] = useState(null);
  const [isCreatingTemplate, setCreatingTemplate] = useState(false);
  const assignedIds = row.assignedDays[date];

  function assignTemplates(templateIds) {
    const message = onAssign(templateIds);
    setViolationMessage(message);
    if (!message) {
      onClose();
    }
  }

  function renderShift(shift) {
    const { templateId, name } = shift;
    const isSelected = Boolean(assignedIds?.includes(templateId));
    return (
      <SelectableItem
        key={templateId}
        title={name}
        subtitle={formatShiftHours(shift)}
        isSelected={isSelected}
        onPress={() => assignTemplates([templateId])}
        accessory={
          assignedIds?.length > 0 &&
          !isSelected && (
            <IconAction
              icon="plus-circle"
              color="accent"
              label={t('scheduling.grid.addSplitShift', { name })}
              onPress={() => assignTemplates([...assignedIds, templateId])}
            />
          )
        }
      />
    );
  }

  const footer = (
    <>
      {violationMessage && (
        <View role="alert" accessible>
          <InlineAlert color="danger" title={t('scheduling.grid.refused')} message={violationMessage} />
        </View>
      )}
      <View className="flex-row gap-2">
        <ActionButton
          label={t('scheduling.grid.restDay')}
          variant="secondary"
          isDisabled={assignedIds?.length === 0}
          onPress={() => assignTemplates([])}
          className="flex-1"
        />
        {assignedIds && (
          <ActionButton
            label={date in row.defaultDays ? t('scheduling.grid.restoreDefault') : t('common.clear')}
            variant="secondary"
            onPress={() => assignTemplates(undefined)}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
  return (
    <BottomSheet title={`${row.name} · ${formatWeekdayDate(date)}`} footer={footer} onClose={onClose}>
      <ListSection note={assignedIds?.length > 0 && t('scheduling.grid.splitHint')}>
        {shifts.map(renderShift)}
        {shifts.length === 0 && (
          <ListItem
            icon="plus"
            color="accent"
            title={t('scheduling.templates.add')}
            onPress={() => setCreatingTemplate(true)}
          />
        )}
      </ListSection>
      {isCreatingTemplate && <ShiftTemplateSheet onClose={() => setCreatingTemplate(false)} />}
    </BottomSheet>
  );
}
