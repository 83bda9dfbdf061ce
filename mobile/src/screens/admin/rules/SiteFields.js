import { MAX_SITE_COUNT } from '@lingban/domain/scheduling/ruleSchemas';
import { DEFAULT_RADIUS_M } from '@lingban/domain/sites/schemas';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumberInput, FormSiteInput, FormTextInput } from '../../../components/form';
import { ActionButton, AppText, IconAction } from '../../../components/ui';

export const EMPTY_SITE = { name: '', lat: null, lng: null, radiusM: DEFAULT_RADIUS_M };

export function SiteFields() {
  const { t } = useTranslation();
  const { fields: sites, append, remove } = useFieldArray({ name: 'sites' });
  return (
    <>
      {sites.map((site, index) => (
        <View key={site.id} className="gap-3 border-t-hairline border-outline pt-2">
          <View className="min-h-11 flex-row items-center pl-1">
            <AppText role="heading" variant="title" className="flex-1">
              {t('scheduling.rules.siteNumber', { number: index + 1 })}
            </AppText>
            {sites.length > 1 && (
              <IconAction
                icon="trash-2"
                color="secondary"
                label={t('scheduling.rules.removeSite', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </View>
          <FormSiteInput
            latName={`sites.${index}.lat`}
            lngName={`sites.${index}.lng`}
            label={t('scheduling.site.position')}
          />
          <FormNumberInput
            name={`sites.${index}.radiusM`}
            label={t('scheduling.rules.radius')}
            hint={t('scheduling.rules.radiusHint')}
          />
          <FormTextInput name={`sites.${index}.name`} label={t('scheduling.rules.siteName')} isOptional />
        </View>
      ))}
      {sites.length < MAX_SITE_COUNT && (
        <ActionButton
          label={t('scheduling.rules.addSite')}
          icon="plus"
          variant="secondary"
          onPress={() => append(EMPTY_SITE, { shouldFocus: false })}
        />
      )}
    </>
  );
}
