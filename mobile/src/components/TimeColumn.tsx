import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalTime } from '../domain/time/localTime';
import { useFormatter } from '../i18n/LocaleProvider';
import { AppText } from './AppText';

/** The start and end time at the head of a list row. */
export function TimeColumn({
  startTime,
  endTime,
}: {
  startTime?: LocalTime;
  endTime?: LocalTime;
}): ReactElement {
  const { formatTime, uses24HourClock } = useFormatter();
  return (
    <View style={{ minWidth: uses24HourClock ? 42 : 62 }}>
      {startTime && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {formatTime(startTime)}
        </AppText>
      )}
      {endTime && (
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {formatTime(endTime)}
        </AppText>
      )}
    </View>
  );
}
