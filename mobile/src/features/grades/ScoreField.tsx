import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { Hint } from '../../components/form/Hint';
import { parseScore } from '../../domain/grades/parseScore';
import { useFormatter } from '../../i18n/LocaleProvider';

type ScoreFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  autoFocus: boolean;
};

export function ScoreField<Values extends FieldValues>(
  props: ScoreFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('grades');
  const { formatNumber } = useFormatter();
  const scoreText: string = useWatch({ control: props.control, name: props.name });
  const convertedScore = scoreText.includes('/') ? parseScore(scoreText) : null;

  // A decimal pad has no slash. Android lacks this keyboard type and opens its default keyboard.
  return (
    <>
      <FormTextField
        {...props}
        placeholder={t('editor.scorePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        validate={(text) => (parseScore(text) === null ? t('editor.scoreInvalid') : undefined)}
      />
      {convertedScore !== null && (
        <Hint
          icon={Equal}
          text={t('editor.convertedScore', { score: formatNumber(convertedScore) })}
        />
      )}
    </>
  );
}
