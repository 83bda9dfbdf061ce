// Fields that refer to another record. Each offers to create that record, so that a new company is never blocked.
import { formatCity } from '@lingban/domain/employees/cities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FormDepartmentSelect, FormSelect, FormTextInput } from '../../../../components/form';
import { AppText } from '../../../../components/ui';
import { useSession } from '../../../../context/SessionContext';
import { useAttendanceRules } from '../../../../services/attendanceRules.service';
import { useTaxCities } from '../../../../services/employees.service';
import { usePartners } from '../../../../services/partners.service';
import { DepartmentSheet } from '../organization/DepartmentSheet';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };
const MAX_SUGGESTED_CITIES = 4;

function FieldLinks({ links, children }) {
  return (
    <View>
      {children}
      {links.length > 0 && (
        <View className="-mb-3 flex-row flex-wrap gap-x-2">
          {links.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => onPress()}
              className="min-h-11 min-w-11 justify-center px-1 active:opacity-60"
            >
              <AppText variant="label" color="accent">
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

function buildRecordOptions(records = []) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function DepartmentField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [isAdding, setAdding] = useState(false);
  return (
    <FieldLinks links={[{ label: t('people.org.add'), onPress: () => setAdding(true) }]}>
      <FormDepartmentSelect
        name="departmentId"
        label={t('people.fields.department')}
        emptyMessage={t('people.form.emptyOptions')}
      />
      {isAdding && (
        <DepartmentSheet
          department={{ parentId: null }}
          onSaved={({ id }) => setValue('departmentId', id, AS_USER_INPUT)}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldLinks>
  );
}

export function AttendanceRuleField(fieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const { data: rules } = useAttendanceRules();
  const addLink = { label: t('people.form.addRule'), onPress: () => navigation.navigate('AttendanceRules') };
  return (
    <FieldLinks links={isAdmin && rules?.length === 0 ? [addLink] : []}>
      <FormSelect
        name="attendanceRuleId"
        label={t('people.fields.attendanceRule')}
        options={buildRecordOptions(rules)}
        emptyMessage={isAdmin ? t('people.form.emptyOptions') : t('scheduling.rules.adminOnly')}
        {...fieldProps}
      />
    </FieldLinks>
  );
}

export function PartnerField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: partners } = usePartners();
  return (
    <FieldLinks
      links={[{ label: t('people.partners.add'), onPress: () => navigation.navigate('PartnerForm') }]}
    >
      <FormSelect
        name="partnerId"
        label={t('people.fields.partner')}
        options={buildRecordOptions(partners)}
        emptyMessage={t('people.form.emptyOptions')}
        isOptional
      />
    </FieldLinks>
  );
}

export function CityField({ name = 'taxCity', ...inputProps }) {
  const { t, i18n } = useTranslation();
  const { setValue } = useFormContext();
  const { data: cities = [] } = useTaxCities();
  const isFilled = Boolean(useWatch({ name }));
  const links = cities.slice(0, MAX_SUGGESTED_CITIES).map(({ city }) => {
    const label = formatCity(city, i18n.language);
    return { label, onPress: () => setValue(name, label, AS_USER_INPUT) };
  });
  return (
    <FieldLinks links={isFilled ? [] : links}>
      <FormTextInput
        name={name}
        label={t('people.fields.taxCity')}
        placeholder={t('people.form.cityPlaceholder')}
        {...inputProps}
      />
    </FieldLinks>
  );
}
