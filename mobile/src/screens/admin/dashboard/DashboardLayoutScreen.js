import { dashboardLayoutSchema, moveWidget, toggleWidget } from '@lingban/domain/dashboard/layout';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../../components/form';
import { IconAction, ListSection, SelectableItem } from '../../../components/ui';
import { useSaveDashboardLayout } from '../../../services/dashboard.service';

function LayoutItem({ layout, index, onChange }) {
  const { t } = useTranslation();
  const { widget, isVisible } = layout[index];
  const title = t(`dashboard.widgets.${widget}`);
  const moveActions = (
    <>
      <IconAction
        icon="arrow-up"
        label={t('dashboard.moveUp', { title })}
        isDisabled={index === 0}
        onPress={() => onChange(moveWidget(layout, index, index - 1))}
      />
      <IconAction
        icon="arrow-down"
        label={t('dashboard.moveDown', { title })}
        isDisabled={index === layout.length - 1}
        onPress={() => onChange(moveWidget(layout, index, index + 1))}
      />
    </>
  );
  return (
    <SelectableItem
      title={title}
      isMultiple
      isSelected={isVisible}
      accessory={moveActions}
      onPress={() => onChange(toggleWidget(layout, widget))}
    />
  );
}

export function DashboardLayoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(dashboardLayoutSchema, { layout: route.params.layout });
  const { field } = useController({ control: form.control, name: 'layout' });
  const saveLayout = useSaveDashboardLayout();

  async function submitLayout(values) {
    await saveLayout.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('dashboard.edit')} form={form} onSubmit={submitLayout}>
      <ListSection note={t('dashboard.editHint')}>
        {field.value.map(({ widget }, index) => (
          <LayoutItem key={widget} layout={field.value} index={index} onChange={field.onChange} />
        ))}
      </ListSection>
    </FormScreen>
  );
}
