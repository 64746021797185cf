import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { useNow } from '../../services/useClock';
import { useRequestNotificationPermission } from '../notifications/useNotificationPermission';
import { useReminders } from './useReminders';

/** Renders once there is a future reminder. `onAnswer` is called for either answer. */
export function PermissionOffer({ onAnswer }: { onAnswer: () => void }): ReactElement | null {
  const { t } = useTranslation(['reminders', 'notifications', 'common']);
  const requestPermission = useRequestNotificationPermission();
  const now = useNow();
  const hasFutureReminder = useReminders()?.some(({ triggerAt }) => triggerAt > now);

  async function acceptOffer(): Promise<void> {
    await requestPermission();
    onAnswer();
  }

  if (!hasFutureReminder) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Bell} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('offer.message')}</AppText>
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          variant="tonal"
          size="small"
          label={t('notifications:turnOn')}
          onPress={acceptOffer}
          style={styles.button}
        />
        <Button
          variant="text"
          size="small"
          label={t('common:actions.notNow')}
          onPress={onAnswer}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
