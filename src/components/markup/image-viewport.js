import { useMemo, useState } from "react";
import { View } from "react-native";

import { fitImage } from "@/lib/mark-geometry";

// Leaves room for mark numbers, and keeps a drag clear of Android's back gesture.
const IMAGE_MARGIN = 20;

/** Fills its parent and, once measured, calls `children` with the frame that fits the image. */
export function ImageViewport({ imageWidth, imageHeight, children, ...viewProps }) {
  const [size, setSize] = useState(null);
  const fittedFrame = useMemo(
    () => size && fitImage({ width: imageWidth, height: imageHeight }, size, IMAGE_MARGIN),
    [imageWidth, imageHeight, size],
  );

  return (
    <View
      accessible
      role="img"
      className="flex-1 overflow-hidden"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      {...viewProps}
    >
      {fittedFrame?.width > 0 ? children(fittedFrame) : null}
    </View>
  );
}
