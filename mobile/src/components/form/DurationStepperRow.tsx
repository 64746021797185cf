import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ComponentProps, ReactElement } from 'react';
import { useFormatter } from '../../i18n/LocaleProvider';
import { IconTile } from '../IconTile';
import { StepperRow } from './StepperRow';

type DurationStepperRowProps = Omit<ComponentProps<typeof StepperRow>, 'leading' | 'formatValue'>;

/** `value`, its bounds and `step` are in minutes. */
export function DurationStepperRow(props: DurationStepperRowProps): ReactElement {
  const { formatDuration } = useFormatter();
  return (
    <StepperRow {...props} leading={<IconTile icon={Hourglass} />} formatValue={formatDuration} />
  );
}
