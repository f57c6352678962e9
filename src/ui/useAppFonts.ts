import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.title]: BricolageGrotesque_700Bold,
    [fontFamilies.text]: NunitoSans_400Regular,
    [fontFamilies.textStrong]: NunitoSans_700Bold,
    [fontFamilies.number]: SpaceGrotesk_700Bold,
  });
  return isLoaded || error !== null;
}
