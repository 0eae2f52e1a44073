// Each weight by its own path: the packages' roots would ship every weight.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, SpaceGrotesk_700Bold, ...MaterialCommunityIcons.font };
