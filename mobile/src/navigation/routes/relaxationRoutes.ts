import { BreathingScreen } from '../../screens/relaxation/BreathingScreen';
import { MeditationPlayerScreen } from '../../screens/relaxation/MeditationPlayerScreen';
import { MeditationsScreen } from '../../screens/relaxation/MeditationsScreen';

export const relaxationRoutes = {
  Breathing: BreathingScreen,
  Meditations: MeditationsScreen,
  MeditationPlayer: MeditationPlayerScreen,
};
