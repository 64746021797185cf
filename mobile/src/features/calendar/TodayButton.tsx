import Undo2 from 'lucide-react-native/icons/undo-2';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BottomInsetContext } from '../../components/layout/ScreenScrollView';
import { FLOATING_SHADOW, spacing } from '../../theme/tokens';

/** Floats above the tab bar, so that showing it moves nothing. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const bottom = useContext(BottomInsetContext) + spacing.md;
  return (
    <Button
      variant="tonal"
      size="small"
      icon={Undo2}
      label={t('common:time.today')}
      spokenLabel={t('backToToday')}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignSelf: 'center', boxShadow: FLOATING_SHADOW },
});
