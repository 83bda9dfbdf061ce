import { getWorkMin } from '@lingban/domain/scheduling/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  IconAction,
  ListItem,
  PagedList,
  ScreenLayout,
  useConfirmation,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDeleteShiftTemplate, useShiftTemplates } from '../../../services/shiftTemplates.service';
import { ShiftTemplateSheet } from './ShiftTemplateSheet';

export function ShiftTemplatesScreen() {
  const { t } = useTranslation();
  const { formatDuration, formatShiftHours } = useFormatters();
  const requestConfirmation = useConfirmation();
  const templatesQuery = useShiftTemplates();
  const deleteTemplate = useDeleteShiftTemplate();
  const [sheet, setSheet] = useState(null);
  const addAction = { label: t('scheduling.templates.add'), onPress: () => setSheet({}) };

  async function confirmDeletion({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: t('scheduling.deleteTitle', { name }),
      message: t('scheduling.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTemplate.mutate(id);
    }
  }

  return (
    <ScreenLayout
      title={t('menu.shiftTemplates')}
      actions={<IconAction icon="plus" {...addAction} />}
      isScrollable={false}
    >
      <PagedList
        query={templatesQuery}
        empty={
          <EmptyPlaceholder
            icon="layers"
            title={t('scheduling.templates.emptyTitle')}
            message={t('scheduling.templates.emptyMessage')}
            action={addAction}
          />
        }
        renderItem={template => (
          <ListItem
            title={template.name}
            subtitle={t('scheduling.templates.summary', {
              hours: formatShiftHours(template),
              duration: formatDuration(getWorkMin(template)),
            })}
            onPress={() => setSheet({ template })}
            accessory={
              <IconAction
                icon="trash-2"
                color="tertiary"
                label={t('scheduling.templates.delete', { name: template.name })}
                onPress={() => confirmDeletion(template)}
              />
            }
          />
        )}
      />
      {sheet && <ShiftTemplateSheet template={sheet.template} onClose={() => setSheet(null)} />}
    </ScreenLayout>
  );
}
