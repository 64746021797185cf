import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { Row } from '../Stack';

type StepperRowProps = Pick<ListRowProps, 'title' | 'leading'> & {
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
};

export function StepperRow({
  title,
  leading,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue,
  onChange,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(offset: number): void {
    const nextValue = clamp(value + offset, minimum, maximum);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <ListRow
      title={title}
      subtitle={formatValue(value)}
      leading={leading}
      trailingControl={
        <Row gap="xs">
          <IconButton
            icon={Minus}
            label={t('actions.decrease', { name: title })}
            isDisabled={value <= minimum}
            onPress={() => changeValue(-step)}
          />
          <IconButton
            icon={Plus}
            label={t('actions.increase', { name: title })}
            isDisabled={value >= maximum}
            onPress={() => changeValue(step)}
          />
        </Row>
      }
    />
  );
}
