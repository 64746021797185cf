import { FocusScreen } from '../../screens/focus/FocusScreen';

export const focusRoutes = { Focus: FocusScreen };
