import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack } from "@/lib/navigation";

import { IconButton } from "./icon";
import { Logo } from "./logo";
import { Text } from "./text";

const LEADING_ICONS = { back: "arrow-left", close: "x" };

/** `leading` is "logo", "back" or "close". */
export function AppBar({ title, leading = "back", onLeadingPress = navigateBack, trailing }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <View className="border-b border-border bg-background" style={{ paddingTop: top }}>
      <View className="min-h-[52px] flex-row items-center px-4">
        {leading === "logo" ? (
          <View className="mr-3">
            <Logo />
          </View>
        ) : (
          <IconButton
            icon={LEADING_ICONS[leading]}
            size={24}
            label={t(`common.${leading}`)}
            onPress={() => onLeadingPress()}
            className="-ml-2.5 mr-0.5"
          />
        )}
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1 py-1"
        >
          {title}
        </Text>
        {trailing ? <View className="ml-2 flex-row items-center gap-1">{trailing}</View> : null}
      </View>
    </View>
  );
}
