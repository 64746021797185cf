import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import type { GameState } from '../../../domain/games/gameState';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { AnnouncedHeading } from '../AnnouncedHeading';
import { useGameTint } from '../gameTints';
import { ScaleIn } from '../ScaleIn';

/**
 * A paused board is hidden but mounted, which keeps its input. Its heading mounts again on resume,
 * which returns the screen reader's focus to the prompt.
 */
export const IsPausedContext = createContext(false);

type BoardLayoutProps = Pick<GameState, 'phase' | 'outcome'> & {
  prompt: string;
  /** The text equivalent of `children`, spoken after `prompt`. */
  spokenContent?: string;
  spokenSolution: string;
  controls?: ReactNode;
  children: ReactNode;
};

export function BoardLayout({
  phase,
  outcome,
  prompt,
  spokenContent = '',
  spokenSolution,
  controls,
  children,
}: BoardLayoutProps): ReactElement {
  const { t } = useTranslation('games');
  const { container, content } = useGameTint();
  const isPaused = useContext(IsPausedContext);
  const feedback =
    outcome === 'correct'
      ? { icon: Check, title: t('play.correct'), spokenDetail: '' }
      : { icon: Lightbulb, title: t('play.solution'), spokenDetail: spokenSolution };
  const { title, spokenDetail } = outcome
    ? feedback
    : { title: prompt, spokenDetail: spokenContent };

  return (
    <Column gap="sm" style={isPaused ? styles.hidden : styles.growing}>
      {!isPaused && (
        <AnnouncedHeading label={`${title}\n${spokenDetail}`.trim()} style={styles.heading}>
          {outcome && (
            <ScaleIn>
              <Icon icon={feedback.icon} color={content} strokeWidth={2.25} />
            </ScaleIn>
          )}
          <AppText variant="title" align="center" style={styles.title}>
            {title}
          </AppText>
        </AnnouncedHeading>
      )}
      {/* While no input is possible, a screen reader moves from the heading straight to the footer. */}
      <Column gap="md" aria-hidden={phase !== 'answering'} style={styles.growing}>
        <View style={[styles.panel, { backgroundColor: container }]}>
          <ScaleIn initialScale={0.94} style={styles.content}>
            {children}
          </ScaleIn>
        </View>
        {controls}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  hidden: { display: 'none' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    padding: spacing.md,
  },
  content: { width: '100%', maxWidth: 420, gap: spacing.lg },
});
