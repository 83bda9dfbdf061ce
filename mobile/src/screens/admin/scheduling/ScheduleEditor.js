import { buildReplacementEdits, findEditViolation } from '@lingban/domain/scheduling/scheduleEdits';
import { createShiftResolver, listActiveTemplates } from '@lingban/domain/scheduling/versions';
import { describeViolation } from '@lingban/domain/scheduling/violationMessages';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, InlineAlert } from '../../../components/ui';
import { useEditScheduleRow } from '../../../services/schedule.service';
import { showErrorToast } from '../../../utils/toast';
import { DayAssignmentSheet } from './DayAssignmentSheet';
import { getMinCellWidth } from './gridLayout';
import { getRepeatedTemplateIds } from './rowCells';
import { CELL_STYLES } from './ScheduleCell';
import { ScheduleGrid } from './ScheduleGrid';
import { ScheduleRuleSheet } from './ScheduleRuleSheet';

function GridLegend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t-hairline border-line bg-surface px-2 py-1.5">
      {['assigned', 'draft', 'default'].map(kind => (
        <View key={kind} className={`rounded px-1 ${CELL_STYLES[kind].className}`}>
          <AppText variant="caption" color={CELL_STYLES[kind].color}>
            {t(`scheduling.grid.${kind}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="secondary" className="grow text-right">
        {t('scheduling.grid.dragHint')}
      </AppText>
    </View>
  );
}

function ScheduleRulePrompt({ scheduleRule }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <View className="bg-surface p-2">
      <InlineAlert
        message={t('scheduling.limits.unset')}
        action={{ label: t('scheduling.limits.setUp'), onPress: () => setEditing(true) }}
      />
      {isEditing && <ScheduleRuleSheet scheduleRule={scheduleRule} onClose={() => setEditing(false)} />}
    </View>
  );
}

/** The grid with its edits, each of which is checked against the schedule rule before it is sent. */
export function ScheduleEditor({ schedule, days, onEndReached, onRefresh }) {
  const { rows, scheduleRule, templateVersions } = schedule;
  const { language } = useTranslation().i18n;
  const { mutate: editRow } = useEditScheduleRow();
  const [selectedDay, setSelectedDay] = useState(null);
  const selectedRow = rows.find(row => row.id === selectedDay?.employeeId);
  const getShift = useMemo(() => createShiftResolver(templateVersions), [templateVersions]);
  const templates = listActiveTemplates(templateVersions);

  // Saves the days and returns null, or returns the message of the rule that they would break.
  const replaceDays = useCallback(
    (row, dates, templateIds) => {
      const edits = buildReplacementEdits([row.id], dates, templateIds);
      const violation = findEditViolation({ employee: row, edits, getShift, scheduleRule });
      if (violation) {
        return describeViolation(violation, row.name, language);
      }
      editRow({ row, edits });
      return null;
    },
    [editRow, getShift, language, scheduleRule],
  );

  const repeatDay = useCallback(
    (row, sourceDate, selectedDates) => {
      const dates = selectedDates.filter(date => date !== sourceDate);
      const violationMessage = replaceDays(row, dates, getRepeatedTemplateIds(row, sourceDate));
      if (violationMessage) {
        showErrorToast(violationMessage);
      }
    },
    [replaceDays],
  );

  const selectDay = useCallback((row, date) => setSelectedDay({ employeeId: row.id, date }), []);

  return (
    <>
      {scheduleRule.id === null && <ScheduleRulePrompt scheduleRule={scheduleRule} />}
      <ScheduleGrid
        rows={rows}
        days={days}
        minCellWidth={getMinCellWidth(templates.map(template => template.name))}
        getShift={getShift}
        onPressDay={selectDay}
        onRepeatDay={repeatDay}
        onEndReached={onEndReached}
        onRefresh={onRefresh}
      />
      <GridLegend />
      {selectedRow && (
        <DayAssignmentSheet
          row={selectedRow}
          date={selectedDay.date}
          shifts={templates.map(template => getShift(template.id, selectedDay.date))}
          onAssign={templateIds => replaceDays(selectedRow, [selectedDay.date], templateIds)}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </>
  );
}
