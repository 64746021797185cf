import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';

export function Paywall(): ReactElement {
  return <StackScreen dismissAction="close" title="Dogear Plus" />;
}
