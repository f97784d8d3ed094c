// Each weight has its own import, because a package's index adds every weight to the bundle.
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = {
  DMMono_500Medium,
  DMSans_800ExtraBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};
