import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { ReminderItem } from '../../domain/reminders/reminders';
import { useToday } from '../../services/useClock';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { toReminderPayload } from './reminderPayload';
import { useOpenPayload } from './useOpenPayload';
import { useReminderFormatter } from './useReminderFormatter';
import { useActiveReminders } from './useReminders';

const COLLAPSED_ROW_COUNT = 2;

type ActiveReminderRowProps = { item: ReminderItem; onDismiss: () => void };

function ActiveReminderRow({ item, onDismiss }: ActiveReminderRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const getSubject = useSubjectLookup();
  const formatReminder = useReminderFormatter();
  const openPayload = useOpenPayload();
  const { title, body } = formatReminder(item, today);

  return (
    <ListRow
      title={title}
      subtitle={body}
      spokenLabel={joinSpoken(t('reminder'), title, body)}
      leading={<IconTile icon={Bell} tint={getSubject(item.subjectId).tint} />}
      trailingControl={
        <IconButton variant="plain" icon={X} label={t('dismiss', { title })} onPress={onDismiss} />
      }
      onPress={() => openPayload(toReminderPayload(item))}
    />
  );
}

export function ActiveReminderList(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { activeReminders, dismissReminder } = useActiveReminders();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReminders = isExpanded
    ? activeReminders
    : activeReminders.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('common:actions.showMore'), onPress: () => setIsExpanded(true) };

  if (activeReminders.length === 0) return null;
  return (
    <Section
      title={t('title')}
      action={visibleReminders.length < activeReminders.length ? expandAction : undefined}
    >
      <ListCard>
        {visibleReminders.map(({ id, item }) => (
          <ActiveReminderRow key={id} item={item} onDismiss={() => dismissReminder(id)} />
        ))}
      </ListCard>
    </Section>
  );
}
