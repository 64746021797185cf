import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ProfileRow } from '../../features/account/ProfileRow';
import { ExportSection } from '../../features/export/ExportSection';
import { CurrencyRow } from '../../features/money/CurrencyRow';
import { LegalDocumentRow } from '../../features/plus/LegalDocumentRow';
import { RemindersRow } from '../../features/reminders/RemindersRow';
import { AccountSection } from '../../features/settings/AccountSection';
import { AppearanceSection } from '../../features/settings/AppearanceSection';
import { useLanguagePicker } from '../../features/settings/useLanguagePicker';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { languageName, pickLanguage } = useLanguagePicker();
  return (
    <StackScreen title={t('title')}>
      <ListCard>
        <ProfileRow />
      </ListCard>
      <AppearanceSection />
      <Section title={t('general')}>
        <ListCard>
          <ListRow
            title={t('language')}
            value={languageName}
            leading={<IconTile icon={Globe} tint="neutral" />}
            onPress={pickLanguage}
          />
          <RemindersRow />
          <CurrencyRow />
        </ListCard>
      </Section>
      <DeferredContent>
        <ExportSection />
        <AccountSection />
        <Section title={t('about')}>
          <ListCard>
            <LegalDocumentRow documentId="privacy" />
            <LegalDocumentRow documentId="terms" />
          </ListCard>
        </Section>
      </DeferredContent>
    </StackScreen>
  );
}
