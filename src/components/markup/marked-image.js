import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { ImagePlaceholder } from "@/components/markup/image-placeholder";
import { MarkOutline } from "@/components/markup/mark-outline";
import { getMarksPath } from "@/lib/mark-geometry";

// Each pair positions the image and the SVG viewBox identically, which keeps marks on their pixels.
const FITS = {
  contain: { contentPosition: "center", preserveAspectRatio: "xMidYMid meet", strokeWidth: 2.5 },
  cover: { contentPosition: "top", preserveAspectRatio: "xMidYMin slice", strokeWidth: 1.5 },
};

/**
 * A screenshot with its marks, in a box that `style` sizes. `width` and `height` are the image's
 * pixels. `cacheKey` identifies an image whose signed `uri` changes. Without
 * `accessibilityLabel` it is decorative.
 */
export const MarkedImage = memo(function MarkedImage({
  uri,
  cacheKey,
  width,
  height,
  marks,
  fit = "contain",
  style,
  accessibilityLabel,
}) {
  const { contentPosition, preserveAspectRatio, strokeWidth } = FITS[fit];
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: "img", "aria-label": accessibilityLabel }
    : { "aria-hidden": true };

  return (
    <View
      className="overflow-hidden rounded-[10px] border border-border"
      style={style}
      {...accessibilityProps}
    >
      <ImagePlaceholder />
      <Image
        source={{ uri, cacheKey }}
        recyclingKey={cacheKey ?? uri}
        cachePolicy="memory"
        contentFit={fit}
        contentPosition={contentPosition}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={preserveAspectRatio}
        style={styles.overlay}
      >
        <MarkOutline
          d={getMarksPath(marks, { x: 0, y: 0, width, height })}
          strokeWidth={strokeWidth}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "none" },
});
