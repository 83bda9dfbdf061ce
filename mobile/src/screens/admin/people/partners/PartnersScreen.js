import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { EmptyPlaceholder, IconAction, PagedList, ScreenLayout } from '../../../../components/ui';
import { usePartners } from '../../../../services/partners.service';

export function PartnersScreen({ navigation }) {
  const { t } = useTranslation();
  const addAction = { label: t('people.partners.add'), onPress: () => navigation.navigate('PartnerForm') };
  return (
    <ScreenLayout
      title={t('menu.partners')}
      isScrollable={false}
      actions={<IconAction icon="plus" {...addAction} />}
    >
      <PagedList
        query={usePartners()}
        empty={
          <EmptyPlaceholder
            icon="link"
            title={t('people.partners.emptyTitle')}
            message={t('people.partners.emptyMessage')}
            action={addAction}
          />
        }
        renderItem={({ id, name, kind, headcount }) => (
          <NavigationItem
            title={name}
            subtitle={`${t(`people.partners.kinds.${kind}`)} · ${t('people.headcount', { count: headcount })}`}
            screen="PartnerForm"
            params={{ partnerId: id }}
          />
        )}
      />
    </ScreenLayout>
  );
}
