import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { joinSpoken } from '../../../components/joinText';
import { Row } from '../../../components/Stack';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, type TypographyVariant } from '../../../theme/tokens';
import { useGameTint } from '../gameTints';
import { ScaleIn } from '../ScaleIn';

/** The largest type that fits a slot on a screen 320 points wide. */
function getTextVariant(slotCount: number): TypographyVariant {
  if (slotCount <= 5) return 'hero';
  return slotCount <= 7 ? 'headline' : 'title';
}

type CharacterSlotsProps = {
  caption: string;
  characters: string[];
  slotCount: number;
  isFilled: boolean;
};

/** One line of letters or digits, with an empty slot for each one that is still missing. */
export function CharacterSlots({
  caption,
  characters,
  slotCount,
  isFilled,
}: CharacterSlotsProps): ReactElement {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const { container, content } = useGameTint();

  return (
    <>
      <AppText variant="overline" align="center" color={content}>
        {caption}
      </AppText>
      <Row
        accessible
        role="img"
        aria-label={joinSpoken(t('play.entry'), ...characters)}
        gap="xs"
        justify="center"
      >
        {times(slotCount, (index) => (
          <View
            key={index}
            style={[
              styles.slot,
              {
                backgroundColor: isFilled ? content : colors.surface,
                borderColor: index === characters.length ? content : 'transparent',
              },
            ]}
          >
            {index < characters.length && (
              <ScaleIn key={characters[index]}>
                <AppText
                  variant={getTextVariant(slotCount)}
                  color={isFilled ? container : content}
                  allowFontScaling={false}
                >
                  {characters[index]}
                </AppText>
              </ScaleIn>
            )}
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    maxWidth: 58,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1.5,
  },
});
