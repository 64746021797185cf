import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LEGAL_DOCUMENTS, type LegalDocumentId } from './legalDocuments';

export function LegalDocumentRow({ documentId }: { documentId: LegalDocumentId }): ReactElement {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`${documentId}.title`)}
      leading={<IconTile icon={LEGAL_DOCUMENTS[documentId].icon} tint="neutral" />}
      onPress={() => navigation.navigate('LegalDocument', { documentId })}
    />
  );
}
