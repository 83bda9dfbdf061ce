import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  InlineAlert,
  ListItem,
  ListSection,
  LoadingIndicator,
  ProgressIndicator,
  ScreenLayout,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useShareDownload, useUploadFile } from '../../../services/files.service';
import { useImportRoster } from '../../../services/roster.service';
import { describeError } from '../../../utils/describeError';
import { showErrorToast } from '../../../utils/toast';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';

function ImportGuide() {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const template = { url: '/employee-imports/template', name: t('roster.templateFileName') };
  return (
    <>
      <ListSection>
        <ListItem icon="file-text" title={t('roster.guide.fileTitle')} subtitle={t('roster.guide.file')} />
        <ListItem icon="eye" title={t('roster.guide.previewTitle')} subtitle={t('roster.guide.preview')} />
        <ListItem
          icon="refresh-cw"
          title={t('roster.guide.repeatTitle')}
          subtitle={t('roster.guide.repeat')}
        />
      </ListSection>
      <ListSection>
        <ListItem
          icon="download"
          color="accent"
          title={t('roster.downloadTemplate')}
          onPress={() => shareDownload.mutate(template)}
        />
      </ListSection>
    </>
  );
}

export function RosterImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const upload = useUploadFile();
  const preview = useImportRoster();
  const commit = useImportRoster();
  const [options, setOptions] = useState({ defaults: {}, skipsLeavers: false });
  // The records can change after the preview, so the import itself can still report errors.
  const report = commit.data ?? preview.data;
  const changeCount = report?.errorCount === 0 ? report.createdCount + report.updatedCount : 0;
  const failedStep = [upload, preview].find(step => step.isError);

  function requestPreview(fileUrl, nextOptions) {
    setOptions(nextOptions);
    commit.reset();
    preview.mutate({ ...nextOptions, fileUrl, dryRun: true });
  }

  function uploadFile(file) {
    preview.reset();
    commit.reset();
    upload.mutate(file, { onSuccess: ({ url }) => requestPreview(url, { ...options, sheetName: null }) });
  }

  async function chooseFile() {
    const file = await files.pickDocument().catch(error => showErrorToast(describeError(t, error)));
    if (file) {
      uploadFile(file);
    }
  }

  if (commit.data?.errorCount === 0) {
    return (
      <ImportResult
        report={commit.data}
        onSelectSheet={sheetName =>
          requestPreview(upload.data.url, { ...options, sheetName, skipsLeavers: false })
        }
        onDone={navigation.goBack}
      />
    );
  }
  const footer = (
    <>
      {changeCount > 0 && (
        <ActionButton
          label={t('roster.submit', { count: changeCount })}
          isLoading={commit.isPending}
          onPress={() => commit.mutate({ ...preview.variables, dryRun: false })}
        />
      )}
      <ActionButton
        label={upload.isIdle ? t('common.file.choose') : t('roster.chooseAnother')}
        variant={changeCount > 0 ? 'text' : 'primary'}
        isDisabled={[upload, preview, commit].some(step => step.isPending)}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <ScreenLayout title={t('roster.title')} isScrollable={!report} footer={footer}>
      {upload.isIdle && <ImportGuide />}
      {upload.isPending && <ProgressIndicator progress={upload.progress} label={upload.variables.name} />}
      {preview.isPending && <LoadingIndicator />}
      {failedStep && (
        <InlineAlert
          color="danger"
          title={upload.variables.name}
          message={describeError(t, failedStep.error)}
          action={{ label: t('common.retry'), onPress: () => uploadFile(upload.variables) }}
        />
      )}
      {report && (
        <ImportPreview
          fileName={upload.variables.name}
          report={report}
          options={options}
          onChangeOptions={nextOptions => requestPreview(upload.data.url, nextOptions)}
        />
      )}
    </ScreenLayout>
  );
}
