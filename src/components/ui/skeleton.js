import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

export function Skeleton({ className = "" }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}

/** Pulses all the skeletons inside it together, and reads as one loading indicator. */
export function SkeletonGroup({ className = "", children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
