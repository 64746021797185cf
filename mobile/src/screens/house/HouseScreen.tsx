import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { HouseIntroduction } from '../../features/house/HouseIntroduction';
import { HouseProvider } from '../../features/house/HouseProvider';
import { HouseSyncPoller } from '../../features/house/HouseSyncPoller';
import { HouseTabs } from '../../features/house/HouseTabs';
import { HouseNameRecorder } from '../../features/house/RemovalNotice';
import { useStoredHouse } from '../../features/house/useStoredHouse';

/** Stays mounted under the other house screens, so its polling serves them too. */
export function HouseScreen(): ReactElement {
  const house = useStoredHouse();
  if (house === undefined) return <StackScreen />;
  return (
    <>
      <HouseSyncPoller />
      {house ? (
        <HouseProvider house={house}>
          <HouseTabs />
          <HouseNameRecorder name={house.name} />
        </HouseProvider>
      ) : (
        <HouseIntroduction />
      )}
    </>
  );
}
