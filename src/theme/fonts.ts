import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_500Medium } from '@expo-google-fonts/public-sans/500Medium';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.display]: BricolageGrotesque_700Bold,
  [fontFamilies.regular]: PublicSans_400Regular,
  [fontFamilies.medium]: PublicSans_500Medium,
  [fontFamilies.semibold]: PublicSans_600SemiBold,
};
