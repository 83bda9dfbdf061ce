import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert, OptionSheet } from '../../../components/ui';

/** Names the sheets that `report` does not cover, and lets the user choose one. */
export function SheetSelector({ report: { sheetName, ignoredSheets }, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (ignoredSheets.length === 0) {
    return null;
  }
  return (
    <>
      <InlineAlert
        color="warning"
        message={t('roster.otherSheets', { sheetName, names: ignoredSheets.join(t('common.listSeparator')) })}
        action={{ label: t('roster.chooseSheet'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <OptionSheet
          title={t('roster.chooseSheet')}
          options={ignoredSheets.map(name => ({ value: name, label: name }))}
          selectedValues={[]}
          onSelect={onSelect}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
