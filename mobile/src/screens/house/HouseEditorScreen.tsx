import type { ReactElement } from 'react';
import { HouseEditor } from '../../features/house/HouseEditor';
import { useStoredHouse } from '../../features/house/useStoredHouse';

export function HouseEditorScreen(): ReactElement | null {
  const house = useStoredHouse();
  return house === undefined ? null : <HouseEditor initialHouse={house} />;
}
