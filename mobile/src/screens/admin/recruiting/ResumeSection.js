import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection } from '../../../components/ui';

/** `record` is a candidate or an interview. */
export function ResumeSection({ record: { introduction, resumeUrl, resumeName } }) {
  const { t } = useTranslation();
  const title = t('recruiting.candidate.resume');
  return (
    <ListSection>
      {introduction && <ListItem title={t('recruiting.candidate.introduction')} subtitle={introduction} />}
      {resumeUrl ? (
        <NavigationItem
          title={title}
          subtitle={resumeName}
          screen="FileViewer"
          params={{ url: resumeUrl, name: resumeName, title }}
        />
      ) : (
        <ListItem title={title} value={t('common.none')} />
      )}
    </ListSection>
  );
}
