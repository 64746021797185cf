import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { putRecord } from '../../domain/records/changes';
import { useToday } from '../../services/useClock';
import { useIsLargeText } from '../../theme/fontScale';
import { spacing } from '../../theme/tokens';
import { useCommitChanges } from '../data/useCommitChanges';
import { useRecord } from '../data/useRecord';
import { MoodPicker } from './MoodPicker';

/** Today's check-in. One press stores the score, after which a note can be added. */
export const MoodCard = memo(function MoodCard(): ReactElement | null {
  const { t } = useTranslation('mood');
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();
  const isLargeText = useIsLargeText();
  const date = useToday();
  const mood = useRecord('mood', date);

  function saveScore(score: number): void {
    void commitChanges([putRecord('mood', { id: date, date, score, note: mood?.note ?? null })]);
  }

  if (mood === undefined) return null;
  const noteButton = mood && (
    <Button
      variant="text"
      size="small"
      label={t(mood.note ? 'editNote' : 'addNote')}
      onPress={() => navigation.navigate('MoodEditor', { date, focusesNote: true })}
      style={!isLargeText && styles.noteButton}
    />
  );
  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="bodyStrong" role="heading">
            {t('question')}
          </AppText>
        </Column>
        {!isLargeText && noteButton}
      </Row>
      <MoodPicker score={mood?.score ?? null} onChange={saveScore} />
      {mood?.note ? (
        <AppText variant="caption" numberOfLines={3}>
          {mood.note}
        </AppText>
      ) : null}
      {isLargeText && noteButton}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The negative margins keep the options in position when the button appears.
  noteButton: { maxWidth: '50%', marginVertical: -spacing.md, marginRight: -spacing.xs },
});
