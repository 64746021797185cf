import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateScaleBar } from '../../domain/map/calculateScaleBar';
import type { Camera } from '../../domain/map/camera';
import type { Size } from '../../domain/map/projection';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { listBundledTiles } from './listBundledTiles';
import { useFormatDistance } from './useFormatDistance';

const MAX_SCALE_BAR_WIDTH = 72;
const MAX_FONT_SCALE = 1.2;

/** The scale bar, and the credit for the visible tiles or the notice that there are none. */
export function MapFooter({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const { t } = useTranslation('rooms');
  const { colors } = useTheme();
  const formatDistance = useFormatDistance();
  const { meters, width } = calculateScaleBar(camera, MAX_SCALE_BAR_WIDTH);
  const distance = formatDistance(meters);
  const hasTiles = listBundledTiles(camera, size).length > 0;

  return (
    <Row gap="sm" style={[styles.footer, { borderColor: colors.divider }]}>
      <Row accessible role="img" aria-label={t('map.scale', { distance })} gap="sm">
        <View style={[styles.scaleBar, { width, borderColor: colors.textSecondary }]} />
        <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {distance}
        </AppText>
      </Row>
      <Column isFlexible>
        <AppText
          variant={hasTiles ? 'label' : 'labelStrong'}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t(hasTiles ? 'map.credit' : 'map.noStreetDetail')}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 38, paddingHorizontal: spacing.lg, borderTopWidth: 1 },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
