import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { buildPointPath, type MarkerType } from '../../../domain/calendar/buildMiniMonth';
import { Markers } from './Markers';

const SAMPLE_SIZE = 16;
const SAMPLE_PATH = buildPointPath(SAMPLE_SIZE / 2, SAMPLE_SIZE / 2);

function LegendEntry({ type, label }: { type: MarkerType; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
        <Markers {...{ [type]: SAMPLE_PATH }} />
      </Svg>
      <AppText variant="label">{label}</AppText>
    </Row>
  );
}

export const YearLegend = memo(function YearLegend(): ReactElement {
  const { t } = useTranslation(['calendar', 'deadlines']);
  return (
    <Row aria-hidden gap="lg" justify="center" isWrapping>
      <LegendEntry type="planned" label={t('planned')} />
      <LegendEntry type="deadline" label={t('deadlines:deadline')} />
      <LegendEntry type="holiday" label={t('kinds.holiday')} />
    </Row>
  );
});
