import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { MOVEMENT_KINDS } from '../../domain/movement/movements';
import { useIsLargeText } from '../../theme/fontScale';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { KIND_STYLES } from './kindStyles';

const ROW_COUNT = 2;
const LARGE_TEXT_ROW_COUNT = 5;

/** One button per kind, each of which opens a new entry. */
export const MovementKindGrid = memo(function MovementKindGrid(): ReactElement {
  const { t } = useTranslation('movement');
  const navigation = useNavigation();
  const rowCount = useIsLargeText() ? LARGE_TEXT_ROW_COUNT : ROW_COUNT;

  return (
    <Section title={t('add.title')}>
      <Card style={styles.grid}>
        {chunk(MOVEMENT_KINDS, rowCount).map((kinds, columnIndex) => (
          <Column key={columnIndex} style={styles.column}>
            {kinds.map((kind) => (
              <AppPressable
                key={kind}
                label={t('add.kind', { kind: t(`kinds.${kind}`) })}
                onPress={() => navigation.navigate('MovementEditor', { kind })}
                style={styles.button}
              >
                <IconTile {...KIND_STYLES[kind]} />
                <AppText variant="labelStrong" align="center">
                  {t(`kinds.${kind}`)}
                </AppText>
              </AppPressable>
            ))}
          </Column>
        ))}
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  // A column is at least as wide as its longest label, so that no word breaks.
  column: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
});
