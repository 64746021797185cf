import compact from 'lodash/compact';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/form/Hint';
import { HighlightCard } from '../../components/HighlightCard';
import { joinSpoken } from '../../components/joinText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme/tokens';

type ImportSummaryProps = {
  overline: string;
  headline: string;
  detail?: string;
  /** What was left out or changed. A `false` item is omitted. */
  notes: (string | false)[];
};

export function ImportSummary({
  overline,
  headline,
  detail,
  notes,
}: ImportSummaryProps): ReactElement {
  useAnnouncement(joinSpoken(overline, headline, ...notes));
  return (
    <HighlightCard overline={overline}>
      <AppText variant="headline">{headline}</AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {compact(notes).map((note) => (
        <View key={note} style={styles.note}>
          <Hint icon={Info} text={note} />
        </View>
      ))}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
});
