import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

export const fontAssets = { Fraunces_500Medium, Manrope_500Medium, Manrope_700Bold };
