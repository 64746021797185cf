import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalTime } from '../domain/time/localTime';
import { useFormatter } from '../i18n/LocaleProvider';
import { useFontScale } from '../theme/fontScale';
import { AppText } from './AppText';

const MAX_FONT_SCALE = 1.4;

/** The start and end time at the head of a list row. */
export function TimeColumn({
  startTime,
  endTime,
}: {
  startTime?: LocalTime;
  endTime?: LocalTime;
}): ReactElement {
  const { formatTime, uses24HourClock } = useFormatter();
  const fontScale = useFontScale(MAX_FONT_SCALE);
  return (
    <View style={{ minWidth: (uses24HourClock ? 42 : 62) * fontScale }}>
      {startTime && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(startTime)}
        </AppText>
      )}
      {endTime && (
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(endTime)}
        </AppText>
      )}
    </View>
  );
}
