import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SplineSans_600SemiBold } from "@expo-google-fonts/spline-sans/600SemiBold";
import { SplineSans_700Bold } from "@expo-google-fonts/spline-sans/700Bold";
import Feather from "@expo/vector-icons/Feather";

import { FONTS } from "./tokens";

// Each weight is imported from its own path: a package's index would bundle all of its weights.
export const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.heading]: SplineSans_600SemiBold,
  [FONTS.display]: SplineSans_700Bold,
  ...Feather.font,
};
