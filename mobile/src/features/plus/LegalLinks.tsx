import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { LEGAL_DOCUMENT_IDS } from './legalDocuments';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <Row justify="center" isWrapping style={styles.links}>
      {LEGAL_DOCUMENT_IDS.map((documentId) => (
        <AppPressable
          key={documentId}
          role="link"
          label={t(`${documentId}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
          style={styles.link}
        >
          <AppText variant="caption" style={styles.label}>
            {t(`${documentId}.title`)}
          </AppText>
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the full touch target without making the footer taller.
  links: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
