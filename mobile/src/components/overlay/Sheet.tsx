import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '../useRequiredContext';
import { OverlayCountContext } from './OverlayHost';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A sheet over the current screen, open while it is mounted. A portal updates a controlled text
 * field late, so a sheet with one is a route that renders `SheetFrame` or `EditorLayout`.
 */
export function Sheet(props: SheetFrameProps): ReactElement {
  const { onClose } = props;
  const setOverlayCount = useRequiredContext(OverlayCountContext, 'OverlayHost');

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <SheetFrame {...props} />
    </Portal>
  );
}
