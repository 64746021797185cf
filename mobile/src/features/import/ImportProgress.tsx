import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/chart/ProgressBar';

export function ImportProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('calendarImport');
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('file.reading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <AppText variant="bodyStrong">{t('file.reading')}</AppText>
      <ProgressBar progress={progress} />
    </Card>
  );
}
