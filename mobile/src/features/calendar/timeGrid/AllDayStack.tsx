import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { joinDetails, joinSpoken } from '../../../components/joinText';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';
import type { ItemPresentation } from '../useItemPresenter';
import { AllDayChip, SMALL_CHIP_HEIGHT } from './AllDayChip';

const MAX_ROW_COUNT = 2;

type AllDayStackProps = { date: LocalDate; presentations: ItemPresentation[] };

/** Stacked chips are too small to press one by one, so they are one button that lists them. */
export function AllDayStack({ date, presentations }: AllDayStackProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const { requestChoice } = usePrompts();
  const count = presentations.length;
  const visibleCount = count > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : count;
  const titles = presentations.map(({ title }) => title);

  async function chooseItem(): Promise<void> {
    const presentation = await requestChoice({
      title: upperFirst(formatDate(date)),
      options: presentations.map((value) => {
        const { title, details, timeText, icon, tint } = value;
        return { value, label: title, description: joinDetails(details, timeText), icon, tint };
      }),
    });
    presentation?.openEditor();
  }

  return (
    <AppPressable
      label={joinSpoken(t('itemCount', { count }), formatDate(date), ...titles)}
      onPress={chooseItem}
      style={styles.stack}
    >
      {presentations.slice(0, visibleCount).map((presentation, index) => (
        <AllDayChip key={index} size="small" presentation={presentation} />
      ))}
      {count > visibleCount && (
        <GridText variant="labelStrong" align="center">
          +{count - visibleCount}
        </GridText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The padding aligns the first chip with the single chips of other days.
  stack: { gap: spacing.xxs, paddingTop: (MIN_TOUCH_SIZE - SMALL_CHIP_HEIGHT) / 2 },
});
