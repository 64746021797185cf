import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CALENDAR_ICONS } from '../calendar/calendarIcons';
import { useHasRecords } from '../data/useHasRecords';
import { usePreference, type Preference } from '../preferences/usePreference';

/** Setup turns it on, so an account that signs in on a second device never sees the checklist. */
export const CHECKLIST_PREFERENCE: Preference<boolean> = {
  key: 'isChecklistVisible',
  defaultValue: false,
};

function ChecklistSection({ onDismiss }: { onDismiss: () => void }): ReactElement | null {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useNavigation();
  const steps = [
    {
      name: 'timetable',
      icon: CALENDAR_ICONS.timetable,
      isDone: useHasRecords(['class', 'calendarEvent']),
      openStep: () => navigation.navigate('Timetable'),
    },
    {
      name: 'deadline',
      icon: CALENDAR_ICONS.exam,
      isDone: useHasRecords(['deadline']),
      openStep: () => navigation.navigate('DeadlineEditor', { kind: 'exam' }),
    },
    {
      name: 'habit',
      icon: Sprout,
      isDone: useHasRecords(['habit']),
      openStep: () => navigation.navigate('HabitEditor', {}),
    },
  ] as const;

  if (!steps.some(({ isDone }) => isDone === false)) return null;
  return (
    <Section
      title={t('checklist.title')}
      action={{ label: t('checklist.hide'), onPress: onDismiss }}
    >
      <ListCard>
        {steps.map(({ name, icon, isDone, openStep }) => (
          <ListRow
            key={name}
            title={t(`checklist.${name}`)}
            value={isDone ? t('common:actions.done') : undefined}
            leading={
              <IconTile icon={isDone ? Check : icon} tint={isDone ? 'neutral' : 'primary'} />
            }
            isStruckThrough={isDone}
            onPress={isDone ? undefined : openStep}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function FirstUseChecklist(): ReactElement | null {
  const [isVisible, setIsVisible] = usePreference(CHECKLIST_PREFERENCE);
  return isVisible ? <ChecklistSection onDismiss={() => setIsVisible(false)} /> : null;
}
