import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { Column } from '../../components/Stack';

export function MissingTargetCard({ onEditTarget }: { onEditTarget: () => void }): ReactElement {
  const { t } = useTranslation('grades');
  return (
    <HighlightCard overline={t('forecast.noTargetHeading')}>
      <Column gap="md" align="flex-start">
        <AppText variant="title">{t('forecast.noTarget')}</AppText>
        <Button size="small" icon={Target} label={t('forecast.setTarget')} onPress={onEditTarget} />
      </Column>
    </HighlightCard>
  );
}
