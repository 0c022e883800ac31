import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { fonts } from './type';

export const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.rounded]: Nunito_800ExtraBold,
};
