import {
  addDays,
  addMonthsToDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FilterChip,
  IconAction,
  PeriodSelector,
  SearchInput,
  SegmentedControl,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDepartments } from '../../../services/departments.service';
import { buildDepartmentOptions } from '../../../utils/departmentOptions';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

/** Returns the `{ from, to, departmentId }` of the month or week that contains `date`. */
export function getScheduleScope({ view, date, departmentId }) {
  return view === 'month'
    ? { from: getMonthStart(getMonth(date)), to: getMonthEnd(getMonth(date)), departmentId }
    : { from: getWeekStart(date), to: addDays(getWeekStart(date), 6), departmentId };
}

/** `filters` is `{ view, date, departmentId, search }`, and `onChange` takes the changed ones. */
export function ScheduleToolbar({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMonth } = useFormatters();
  const { data: departments } = useDepartments();
  const [isSearching, setSearching] = useState(false);
  const { from, to } = getScheduleScope(filters);
  const isMonthView = filters.view === 'month';

  function stepPeriod(step) {
    onChange({ date: isMonthView ? addMonthsToDate(filters.date, step) : addDays(filters.date, 7 * step) });
  }

  function toggleSearch() {
    setSearching(!isSearching);
    onChange({ search: '' });
  }

  return (
    <View className="-my-1 gap-1">
      <PeriodSelector
        label={isMonthView ? formatMonth(getMonth(from)) : formatDateRange(from, to)}
        onStep={stepPeriod}
      />
      <View className="-mr-3 flex-row items-center gap-2">
        <View className="min-w-[136px]">
          <SegmentedControl
            options={buildTranslatedOptions(t, 'scheduling.grid', ['month', 'week'])}
            value={filters.view}
            onChange={view => onChange({ view })}
          />
        </View>
        <View className="flex-1 flex-row">
          <FilterChip
            label={t('scheduling.grid.department')}
            options={buildDepartmentOptions(departments)}
            value={filters.departmentId}
            onChange={departmentId => onChange({ departmentId })}
          />
        </View>
        <IconAction
          icon="search"
          label={t('common.search')}
          color={isSearching ? 'accent' : 'secondary'}
          onPress={toggleSearch}
        />
      </View>
      {isSearching && (
        <SearchInput
          placeholder={t('scheduling.grid.searchPlaceholder')}
          onSearch={search => onChange({ search })}
        />
      )}
    </View>
  );
}
