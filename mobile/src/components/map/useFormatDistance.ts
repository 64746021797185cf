import round from 'lodash/round';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/LocaleProvider';

const METERS_PER_KILOMETER = 1000;

/** The returned function rounds to 10 m, and from one kilometer to 100 m. */
export function useFormatDistance(): (meters: number) => string {
  const { t } = useTranslation('rooms');
  const { formatNumber } = useFormatter();
  return (meters) => {
    const roundedMeters = round(meters, -1);
    return roundedMeters < METERS_PER_KILOMETER
      ? t('map.meters', { distance: roundedMeters })
      : t('map.kilometers', { distance: formatNumber(meters / METERS_PER_KILOMETER) });
  };
}
