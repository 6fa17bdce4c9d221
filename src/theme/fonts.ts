import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { FONT_FAMILY } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILY.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILY.semiBold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILY.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILY.extraBold]: PlusJakartaSans_800ExtraBold,
};
