import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/form/Hint';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TextField } from '../../components/form/TextField';
import { HighlightCard } from '../../components/HighlightCard';
import { Column, Row } from '../../components/Stack';
import {
  FORECAST_SCOPES,
  isReachableOnlyByAllRemaining,
  type Forecast,
  type ForecastScope,
} from '../../domain/grades/neededScore';
import { parsePercentage } from '../../domain/text/parsePercentage';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { NeededScoreText } from './NeededScoreText';

type ForecastCardProps = {
  forecast: Forecast;
  /** `null` until the user edits the weight of the next test. */
  weightText: string | null;
  onWeightTextChange: (weightText: string) => void;
  onEditTarget: () => void;
};

export function ForecastCard({
  forecast,
  weightText,
  onWeightTextChange,
  onEditTarget,
}: ForecastCardProps): ReactElement {
  const { t } = useTranslation(['grades', 'deadlines']);
  const { formatNumber } = useFormatter();
  const [selectedScope, setSelectedScope] = useState<ForecastScope>('nextTest');
  const scope = forecast.allRemaining ? selectedScope : 'nextTest';
  const isEditingWeight = weightText !== null;
  const hasWeightField = isEditingWeight || forecast.nextTest.weight === 0;
  const isWeightInvalid = !!weightText && parsePercentage(weightText) === null;

  return (
    <HighlightCard overline={t('forecast.heading', { score: formatNumber(forecast.target) })}>
      <NeededScoreText forecast={forecast} scope={scope} />
      {(forecast.allRemaining || hasWeightField) && (
        <Column gap="md" style={styles.controls}>
          {scope === 'nextTest' && isReachableOnlyByAllRemaining(forecast) && (
            <Hint icon={Sprout} text={t('forecast.withinReach')} />
          )}
          {forecast.allRemaining && (
            <SegmentedControl
              label={t('forecast.scopeLabel')}
              options={FORECAST_SCOPES.map((value) => ({
                value,
                label: t(`forecast.scope.${value}`),
              }))}
              value={scope}
              onChange={setSelectedScope}
            />
          )}
          {hasWeightField && (
            <TextField
              label={t('forecast.weight')}
              value={weightText ?? ''}
              onChangeText={onWeightTextChange}
              errorMessage={isWeightInvalid ? t('deadlines:editor.weightInvalid') : null}
              inputMode="decimal"
              autoFocus={isEditingWeight}
              selectTextOnFocus
            />
          )}
        </Column>
      )}
      <Row isWrapping style={styles.actions}>
        <Button
          variant="text"
          size="small"
          icon={Target}
          label={t('forecast.changeTarget')}
          onPress={onEditTarget}
        />
        {!hasWeightField && (
          <Button
            variant="text"
            size="small"
            icon={Scale}
            label={t('forecast.changeWeight')}
            onPress={() => onWeightTextChange(String(forecast.nextTest.weight))}
          />
        )}
      </Row>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: spacing.sm },
  actions: { columnGap: spacing.md, marginLeft: -spacing.xs, marginBottom: -spacing.md },
});
