import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HighlightCard } from '../../components/HighlightCard';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column, Row } from '../../components/Stack';
import { LEGAL_DOCUMENTS, type LegalDocumentId } from '../../features/plus/legalDocuments';

export function LegalDocumentScreen({
  route,
}: StaticScreenProps<{ documentId: LegalDocumentId }>): ReactElement {
  const { t } = useTranslation('legal');
  const { documentId } = route.params;
  return (
    <StackScreen title={t(`${documentId}.title`)}>
      <HighlightCard overline={t('inShort')}>
        <AppText variant="title">{t(`${documentId}.summary`)}</AppText>
      </HighlightCard>
      {LEGAL_DOCUMENTS[documentId].clauses.map(({ id, icon }) => (
        <Card key={id}>
          <Row gap="md">
            <IconTile icon={icon} size={36} />
            <Column isFlexible>
              <AppText variant="bodyStrong" role="heading">
                {t(`clauses.${id}.title`)}
              </AppText>
            </Column>
          </Row>
          <AppText>{t(`clauses.${id}.body`)}</AppText>
        </Card>
      ))}
    </StackScreen>
  );
}
