import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { FONT_FAMILY } from '@/theme/typography';

import hanRegular from '../../../assets/generated/fonts/NotoSerifSC-Regular.ttf';
import hanSemiBold from '../../../assets/generated/fonts/NotoSerifSC-SemiBold.ttf';

export const FONT_ASSETS = {
  [FONT_FAMILY.sans]: Inter_400Regular,
  [FONT_FAMILY.sansMedium]: Inter_500Medium,
  [FONT_FAMILY.sansSemiBold]: Inter_600SemiBold,
  [FONT_FAMILY.serif]: Lora_400Regular,
  [FONT_FAMILY.serifItalic]: Lora_400Regular_Italic,
  [FONT_FAMILY.han]: hanRegular,
  [FONT_FAMILY.hanSemiBold]: hanSemiBold,
  ...MaterialIcons.font,
};
