import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';
import { Column } from '../Stack';

export const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws a screen's sheets above it, and hides it from screen readers meanwhile. Each route has its
 * own host, because iOS presents a modal route above anything that is rendered at the root.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <Column isFlexible aria-hidden={overlayCount > 0} collapsable={false}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayCountContext>
  );
}
