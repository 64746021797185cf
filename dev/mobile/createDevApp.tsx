import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { createApp } from '../../mobile/src/createApp';
import type { DevEnvironment } from './devEnvironment';
import { DevPanel } from './panel/DevPanel';

export function createDevApp({
  services,
  settingsStore,
  subscribeToPanelRequests,
}: DevEnvironment): ComponentType {
  const App = createApp(services);

  return function DevApp(): ReactElement {
    const [isPanelOpen, setIsPanelOpen] = useState(false);
    useEffect(() => subscribeToPanelRequests(() => setIsPanelOpen(true)), []);

    return (
      <>
        <App />
        {isPanelOpen && (
          <DevPanel
            clock={services.clock}
            store={settingsStore}
            onClose={() => setIsPanelOpen(false)}
          />
        )}
      </>
    );
  };
}
