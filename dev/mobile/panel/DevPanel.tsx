import { useSyncExternalStore, type ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import {
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toLocalDateTime,
} from '../../../mobile/src/domain/time/localTime';
import type { Clock } from '../../../mobile/src/services/clock';
import { BILLING_OUTCOMES, PERMISSION_STATES, type DevSettingsStore } from '../devSettings';
import { OptionSection, PanelButton, panelColors, PanelSection } from './PanelControls';

const CLOCK_STEPS = [
  { label: '−1 day', minutes: -MINUTES_PER_DAY },
  { label: '+10 minutes', minutes: 10 },
  { label: '+1 hour', minutes: MINUTES_PER_HOUR },
  { label: '+1 day', minutes: MINUTES_PER_DAY },
  { label: '+8 days', minutes: 8 * MINUTES_PER_DAY },
];

type Props = { clock: Clock; store: DevSettingsStore; onClose: () => void };

/** Renders outside the app's providers, so it uses none of the app's components. */
export function DevPanel({ clock, store, onClose }: Props): ReactElement {
  const { subscribe, getSettings, updateSettings } = store;
  const settings = useSyncExternalStore(subscribe, getSettings);
  const now = useSyncExternalStore(clock.subscribe, () => toLocalDateTime(clock.getNow()));

  function shiftClock(minutes: number): void {
    updateSettings({ clockOffsetMs: settings.clockOffsetMs + minutes * MILLISECONDS_PER_MINUTE });
  }

  return (
    <Modal aria-label="Dev panel" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <PanelSection title={`Clock: ${now.replace('T', ' ')}`}>
              {CLOCK_STEPS.map(({ label, minutes }) => (
                <PanelButton key={label} label={label} onPress={() => shiftClock(minutes)} />
              ))}
              <PanelButton
                label="System time"
                onPress={() => updateSettings({ clockOffsetMs: 0 })}
              />
            </PanelSection>
            <OptionSection
              title="Billing outcome"
              options={BILLING_OUTCOMES}
              value={settings.billing}
              onChange={(billing) => updateSettings({ billing })}
            />
            {/* A phone uses the system's own permission dialogs. */}
            {Platform.OS === 'web' && (
              <>
                <OptionSection
                  title="Notification permission"
                  options={PERMISSION_STATES}
                  value={settings.notifications}
                  onChange={(notifications) => updateSettings({ notifications })}
                />
                <OptionSection
                  title="Location permission"
                  options={PERMISSION_STATES}
                  value={settings.location}
                  onChange={(location) => updateSettings({ location })}
                />
              </>
            )}
            <PanelButton label="Close dev panel" onPress={onClose} />
          </ScrollView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: panelColors.background },
  content: { padding: 20, gap: 28 },
});
