import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/chart/ProgressBar';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { countMoodLevels } from '../../domain/mood/moodLevels';
import type { Mood } from '../../domain/records/records';
import { useFontScale } from '../../theme/fontScale';
import { useTheme } from '../../theme/ThemeProvider';
import { MOOD_APPEARANCE } from './moodAppearance';

const MIN_LABEL_WIDTH = 64;
const MIN_COUNT_WIDTH = 54;
const MAX_WIDTH_SCALE = 1.6;

/** The number of days at each level. It doubles as the legend of the calendar. */
export const MoodDistribution = memo(function MoodDistribution({
  moods,
}: {
  moods: Mood[];
}): ReactElement {
  const { t } = useTranslation(['mood', 'wellbeing']);
  const { tints } = useTheme();
  const widthScale = useFontScale(MAX_WIDTH_SCALE);
  const levelCounts = countMoodLevels(moods).reverse();

  return (
    <Section title={t('calendar.distribution')}>
      <Card>
        {levelCounts.map(({ level, count }) => {
          const { icon, tint } = MOOD_APPEARANCE[level];
          return (
            <Row key={level} accessible gap="sm">
              <Icon icon={icon} size={18} color={tints[tint].content} />
              <AppText variant="captionStrong" style={{ minWidth: MIN_LABEL_WIDTH * widthScale }}>
                {t(`levels.${level}`)}
              </AppText>
              <Column isFlexible>
                <ProgressBar progress={count / moods.length} color={tints[tint].content} />
              </Column>
              <AppText
                variant="caption"
                align="right"
                style={{ minWidth: MIN_COUNT_WIDTH * widthScale }}
              >
                {t('wellbeing:dayCount', { count })}
              </AppText>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
});
