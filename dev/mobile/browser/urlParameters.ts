import { BILLING_OUTCOMES, PERMISSION_STATES, type DevSettings } from '../devSettings';
import { calculateClockOffset } from '../offsetClock';

export const SETTING_PARAMETER_NAMES = ['now', 'billing', 'notifications', 'location'];

function parseOption<Option extends string>(
  name: string,
  value: string,
  options: readonly Option[],
): Option {
  const option = options.find((candidate) => candidate === value);
  if (!option) {
    throw new RangeError(`${name} must be one of ${options.join(', ')}, received ${value}`);
  }
  return option;
}

/** Returns only the settings that `parameters` names. */
export function parseSettingParameters(parameters: URLSearchParams): Partial<DevSettings> {
  const settings: Partial<DevSettings> = {};
  parameters.forEach((value, name) => {
    if (name === 'now') settings.clockOffsetMs = calculateClockOffset(value);
    if (name === 'billing') settings.billing = parseOption(name, value, BILLING_OUTCOMES);
    if (name === 'notifications' || name === 'location') {
      settings[name] = parseOption(name, value, PERMISSION_STATES);
    }
  });
  return settings;
}
