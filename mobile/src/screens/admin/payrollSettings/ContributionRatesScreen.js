import { listCityPresets, PRESET_CITIES } from '@lingban/domain/contributions/presets';
import { toPercent } from '@lingban/domain/contributions/schemas';
import { formatCity } from '@lingban/domain/employees/cities';
import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  IconAction,
  InlineAlert,
  ListItem,
  ListSection,
  MenuSheet,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useContributionRates } from '../../../services/contributionRates.service';

function CityRatesSection({ rates, onEdit }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const startText = t('payrollSettings.startingFrom', { from: formatDate(rates.effectiveFrom) });
  return (
    <ListSection
      title={`${formatCity(rates.city, i18n.language)} · ${startText}`}
      action={onEdit && { label: t('common.edit'), onPress: onEdit }}
      note={t('payrollSettings.rates.legend')}
    >
      {rates.schemes.map(({ scheme, employeeRate, employerRate, fixedAmount, baseMin, baseMax }) => (
        <ListItem
          key={scheme}
          title={t(`payrollSettings.rates.schemes.${scheme}`)}
          subtitle={`${formatYuan(baseMin)} – ${formatYuan(baseMax)}`}
          value={`${toPercent(employeeRate)}%${fixedAmount ? ` + ${formatYuan(fixedAmount)}` : ''} / ${toPercent(employerRate)}%`}
        />
      ))}
    </ListSection>
  );
}

/** With `missingCity`, opens on the ways to add that city. */
export function ContributionRatesScreen({ navigation, route }) {
  const { missingCity } = route.params ?? {};
  const { t, i18n } = useTranslation();
  const { isAdmin } = useSession();
  const ratesQuery = useContributionRates();
  const [addition, setAddition] = useState(isAdmin && missingCity ? { city: missingCity } : null);
  const createAction = isAdmin && { label: t('payrollSettings.rates.add'), onPress: () => setAddition({}) };
  const openSchemeForm = params => navigation.navigate('SchemeRatesForm', params);

  function openPresets(city) {
    const [rates, ...laterPresets] = listCityPresets(city);
    openSchemeForm({ rates, laterPresets });
  }

  function listAddActions({ city }) {
    return [
      ...PRESET_CITIES.filter(presetCity => !city || presetCity === city).map(presetCity => ({
        label: t('payrollSettings.rates.preset', { city: formatCity(presetCity, i18n.language) }),
        icon: 'map-pin',
        onPress: () => openPresets(presetCity),
      })),
      {
        label: t('payrollSettings.rates.enterTotals'),
        icon: 'percent',
        onPress: () => navigation.navigate('SimpleRatesForm', { city }),
      },
      {
        label: t('payrollSettings.rates.enterSchemes'),
        icon: 'list',
        onPress: () => openSchemeForm({ rates: { city } }),
      },
    ];
  }

  function renderRates(rateSets) {
    if (rateSets.length === 0) {
      return (
        <EmptyPlaceholder
          icon="percent"
          title={t('payrollSettings.rates.emptyTitle')}
          message={t('payrollSettings.rates.emptyMessage')}
          action={createAction}
        />
      );
    }
    return rateSets.map(rates => (
      <CityRatesSection key={rates.id} rates={rates} onEdit={isAdmin && (() => openSchemeForm({ rates }))} />
    ));
  }

  return (
    <ScreenLayout
      title={t('menu.contributionRates')}
      actions={isAdmin && <IconAction icon="plus" {...createAction} />}
      onRefresh={ratesQuery.refetch}
    >
      {!isAdmin && <InlineAlert message={t('payrollSettings.rates.adminOnly')} />}
      <QueryBoundary query={ratesQuery}>{renderRates}</QueryBoundary>
      {addition && (
        <MenuSheet
          title={t('payrollSettings.rates.add')}
          actions={listAddActions(addition)}
          onClose={() => setAddition(null)}
        />
      )}
    </ScreenLayout>
  );
}
