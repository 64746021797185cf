import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { MOVEMENT_KINDS } from '../../domain/movement/movements';
import { spacing } from '../../theme/tokens';
import { KIND_STYLES } from './kindStyles';

const MIN_BUTTON_WIDTH = 52;

/** One button per kind, each of which opens a new entry. */
export function MovementKindGrid(): ReactElement {
  const { t } = useTranslation('movement');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Section title={t('add.title')}>
      <Card style={styles.grid}>
        {MOVEMENT_KINDS.map((kind) => (
          <AppPressable
            key={kind}
            label={t('add.kind', { kind: t(`kinds.${kind}`) })}
            onPress={() => navigation.navigate('MovementEditor', { kind })}
            style={[styles.button, { minWidth: MIN_BUTTON_WIDTH * fontScale }]}
          >
            <IconTile {...KIND_STYLES[kind]} size={44} />
            <AppText variant="labelStrong" align="center">
              {t(`kinds.${kind}`)}
            </AppText>
          </AppPressable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  button: {
    width: '19%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
