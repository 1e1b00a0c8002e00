import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { ImagePlaceholder } from "@/components/markup/image-placeholder";
import { MarkOutline } from "@/components/markup/mark-outline";
import { Text } from "@/components/ui";
import { getMarkRectangle, getMarksPath } from "@/lib/mark-geometry";

const NUMBER_SIZE = 22;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function AnimatedMarksPath({ marks, pendingMark, frame, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => {
    const extraMark = pendingMark?.get();
    return { d: getMarksPath(extraMark ? [...marks, extraMark] : marks, frame.get()) };
  });
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

function MarkNumber({ mark, number, frame }) {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width } = getMarkRectangle(mark, frame.get());
    return { transform: [{ translateX: x + width }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.number, positionStyle]}>
      <View className="flex-1 items-center justify-center rounded-full bg-mark-outline">
        <Text variant="captionStrong" color="mark" allowFontScaling={false}>
          {number}
        </Text>
      </View>
    </Animated.View>
  );
}

/**
 * An image under `gesture`, with numbered marks. The marks lie outside the scaled view, so their
 * lines stay sharp and thin at any zoom. `zoom`, `frame` and `pendingMark` are shared values.
 */
export function ZoomedImage({
  uri,
  cacheKey,
  marks,
  pendingMark,
  fittedFrame,
  frame,
  zoom,
  gesture,
}) {
  const { x, y, width, height } = fittedFrame;
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x: translateX, y: translateY } = zoom.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.layers}>
          <Animated.View style={[{ left: x, top: y, width, height }, zoomStyle]}>
            <ImagePlaceholder />
            <Image
              source={{ uri, cacheKey }}
              cachePolicy="memory"
              contentFit="fill"
              allowDownscaling={false}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <MarkOutline
              PathComponent={AnimatedMarksPath}
              strokeWidth={3}
              marks={marks}
              pendingMark={pendingMark}
              frame={frame}
            />
          </Svg>
          {marks.map((mark, index) => (
            <MarkNumber key={index} mark={mark} number={index + 1} frame={frame} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: "none" },
  number: {
    position: "absolute",
    left: -NUMBER_SIZE / 2,
    top: -NUMBER_SIZE / 2,
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
  },
});
