import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { Column, Row } from '../../components/Stack';
import { CALENDAR_VIEWS, type CalendarView } from '../../domain/calendar/period';
import { spacing } from '../../theme/tokens';
import { CALENDAR_ICONS } from './calendarIcons';

type CalendarToolbarProps = { view: CalendarView; onChangeView: (view: CalendarView) => void };

export function CalendarToolbar({ view, onChangeView }: CalendarToolbarProps): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowLayout();

  return (
    <Row gap="sm" style={[styles.toolbar, isNarrowWindow && styles.narrow]}>
      <Column isFlexible>
        <SegmentedControl
          label={t('viewLabel')}
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </Column>
      <IconButton
        icon={CALENDAR_ICONS.timetable}
        label={t('timetable')}
        onPress={() => navigation.navigate('Timetable')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  narrow: { paddingHorizontal: spacing.md },
});
