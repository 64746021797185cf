import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useFontScale } from '../../theme/fontScale';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

type HintProps = { icon: LucideIcon; text: string; color?: string };

export function Hint({ icon, text, color }: HintProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={icon} size={17 * fontScale} color={color} />
      <Column isFlexible>
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
