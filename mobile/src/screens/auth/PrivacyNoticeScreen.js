import { PRIVACY_NOTICE_DATE, PRIVACY_NOTICES } from '@lingban/domain/privacy/notice';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListSection, QueryBoundary, ScreenLayout } from '../../components/ui';
import { useFormatters } from '../../i18n/useFormatters';
import { useOperator } from '../../services/operator.service';

function ParagraphSection({ paragraphs, ...sectionProps }) {
  return (
    <ListSection {...sectionProps}>
      <View className="gap-3 p-4">
        {paragraphs.map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </View>
    </ListSection>
  );
}

export function PrivacyNoticeScreen({ actions, footer }) {
  const { language } = useTranslation().i18n;
  const { formatDate } = useFormatters();
  const operatorQuery = useOperator();
  const { title, dateLabel, introduction, sections, operatorTitle, describeOperator } =
    PRIVACY_NOTICES[language];
  return (
    <ScreenLayout title={title} actions={actions} footer={footer}>
      <ParagraphSection paragraphs={[introduction]} note={dateLabel + formatDate(PRIVACY_NOTICE_DATE)} />
      {sections.map(section => (
        <ParagraphSection key={section.title} {...section} />
      ))}
      <QueryBoundary query={operatorQuery}>
        {operator => <ParagraphSection title={operatorTitle} paragraphs={describeOperator(operator)} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
