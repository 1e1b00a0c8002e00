import { vars } from "nativewind";
import { View } from "react-native";

import { ColorSchemeContext } from "@/hooks/use-theme";
import { PALETTES } from "@/lib/theme/tokens";

function createColorVariables(palette) {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Fills its parent, and gives the class names and `useTheme` below it the colors of `scheme`. */
export function ThemeScope({ scheme, children }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-background" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
