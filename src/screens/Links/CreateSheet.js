import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

const ICONS = { link: 'link-variant', invoice: 'file-document-outline' };

/** Asks what to create; `onSelect` receives 'link' or 'invoice'. */
export function CreateSheet({ isOpen, onClose, onSelect }) {
  const { t } = useTranslation('links');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('create.title')}>
      <RowGroup>
        {Object.entries(ICONS).map(([type, icon]) => (
          <ListRow
            key={type}
            icon={icon}
            title={t(`create.${type}`)}
            subtitle={t(`create.${type}Hint`)}
            subtitleLineCount={2}
            hasChevron
            onPress={() => {
              onClose();
              onSelect(type);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
