import { voidingSchema } from '@lingban/domain/documents/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { NavigationItem } from '../../../components/NavigationItem';
import { InlineAlert, ListItem, ListSection } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  useDeleteDraft,
  useRemindSigner,
  useVoidDocument,
  useWithdrawDocument,
} from '../../../services/documents.service';
import { showSuccessToast } from '../../../utils/toast';

function VoidSheet({ documentId, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(voidingSchema, { reason: '' });
  const voidDocument = useVoidDocument(documentId);
  return (
    <FormSheet
      title={t('documents.voidDocument')}
      form={form}
      submitLabel={t('documents.void')}
      isDestructive
      onSubmit={voidDocument.mutateAsync}
      onClose={onClose}
    >
      <InlineAlert color="warning" message={t('documents.voidMessage')} />
      <FormTextInput name="reason" label={t('documents.voidReason')} multiline />
    </FormSheet>
  );
}

export function DocumentActions({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDocumentTitle } = useFormatters();
  const { id, status, batchId } = document;
  const title = formatDocumentTitle(document);
  const remindSigner = useRemindSigner(id);
  const [isVoiding, setVoiding] = useState(false);
  const deletion = useConfirmedAction(
    useDeleteDraft(id),
    { title, message: t('documents.deleteMessage'), confirmLabel: t('common.delete'), isDestructive: true },
    () => navigation.goBack(),
  );
  const withdrawal = useConfirmedAction(useWithdrawDocument(id), {
    title,
    message: t('documents.withdrawMessage'),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  });

  function sendReminder() {
    remindSigner.mutate(undefined, { onSuccess: () => showSuccessToast(t('documents.reminderSent')) });
  }

  return (
    <>
      <ListSection>
        {batchId && (
          <NavigationItem
            icon="users"
            title={t('documents.batch.open')}
            screen="DocumentBatch"
            params={{ batchId }}
          />
        )}
        {document.formFields?.length > 0 && (
          <NavigationItem
            icon="edit-2"
            color="accent"
            title={t('documents.editDraft')}
            screen="DraftForm"
            params={{ draft: document }}
          />
        )}
        {status === 'draft' && (
          <ListItem
            icon="trash-2"
            color="danger"
            title={t('documents.deleteDraft')}
            onPress={deletion.onPress}
          />
        )}
        {status === 'sent' && (
          <ListItem icon="bell" color="accent" title={t('documents.remind')} onPress={sendReminder} />
        )}
        {status === 'sent' && (
          <ListItem
            icon="rotate-ccw"
            color="danger"
            title={t('documents.withdraw')}
            onPress={withdrawal.onPress}
          />
        )}
        {status === 'signed' && (
          <ListItem
            icon="slash"
            color="danger"
            title={t('documents.voidDocument')}
            onPress={() => setVoiding(true)}
          />
        )}
      </ListSection>
      {isVoiding && <VoidSheet documentId={id} onClose={() => setVoiding(false)} />}
    </>
  );
}
