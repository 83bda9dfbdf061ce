import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconAction,
  ListItem,
  MenuSheet,
  PagedList,
  ScreenLayout,
  useConfirmation,
} from '../../../components/ui';
import { useDeleteDocumentTemplate, useDocumentTemplates } from '../../../services/documentTemplates.service';

function getOrigin({ isBuiltIn, isEdited }) {
  if (!isBuiltIn) {
    return 'custom';
  }
  return isEdited ? 'edited' : 'builtIn';
}

export function DocumentTemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const templatesQuery = useDocumentTemplates();
  const deleteTemplate = useDeleteDocumentTemplate();
  const [selectedTemplate, setSelectedTemplate] = useState(null);

  function buildActions(template) {
    const { id, name, title, isBuiltIn, isEdited } = template;
    const confirmLabel = isBuiltIn ? t('documents.templates.restore') : t('common.delete');

    async function requestDeletion() {
      const message = t('documents.templates.deleteMessage');
      if (await requestConfirmation({ title: name, message, confirmLabel, isDestructive: true })) {
        deleteTemplate.mutate(id);
      }
    }

    return [
      {
        label: t('documents.preview'),
        icon: 'eye',
        onPress: () =>
          navigation.navigate('FileViewer', {
            url: `/document-templates/${id}/preview`,
            name: `${title}.pdf`,
            title: name,
          }),
      },
      {
        label: t('common.edit'),
        icon: 'edit-2',
        onPress: () => navigation.navigate('DocumentTemplateForm', { template }),
      },
      isEdited && {
        label: confirmLabel,
        icon: isBuiltIn ? 'rotate-ccw' : 'trash-2',
        isDestructive: true,
        onPress: requestDeletion,
      },
    ];
  }

  return (
    <ScreenLayout
      title={t('documents.templates.title')}
      isScrollable={false}
      actions={
        <IconAction
          icon="plus"
          label={t('documents.templates.add')}
          onPress={() => navigation.navigate('DocumentTemplateForm')}
        />
      }
    >
      <PagedList
        query={templatesQuery}
        renderItem={template => (
          <ListItem
            icon="file-text"
            title={template.name}
            subtitle={`${t(`documents.kinds.${template.kind}`)} · ${t(`documents.templates.origins.${getOrigin(template)}`)}`}
            onPress={() => setSelectedTemplate(template)}
          />
        )}
      />
      {selectedTemplate && (
        <MenuSheet
          title={selectedTemplate.name}
          actions={buildActions(selectedTemplate)}
          onClose={() => setSelectedTemplate(null)}
        />
      )}
    </ScreenLayout>
  );
}
