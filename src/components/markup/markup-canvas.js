import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ImageViewport } from "@/components/markup/image-viewport";
import { ZoomedImage } from "@/components/markup/zoomed-image";
import { useImageZoom } from "@/hooks/use-image-zoom";
import { createMark, findMarkIndex } from "@/lib/mark-geometry";

// A touch that moves further than this draws; any other is a tap.
const DRAG_THRESHOLD = 8;

// What a screen reader offers in place of drawing.
const PRESET_MARKS = {
  top: { x: 0, y: 0, w: 1, h: 0.33 },
  middle: { x: 0, y: 0.33, w: 1, h: 0.34 },
  bottom: { x: 0, y: 0.67, w: 1, h: 0.33 },
};

/** One finger draws or taps, two fingers zoom and pan. React renders only when a mark is complete. */
function DrawingSurface({ uri, marks, fittedFrame, isFull, onAddMark, onDeleteMark }) {
  const { frame, panGesture, pinchGesture, zoom } = useImageZoom(fittedFrame);
  const dragStart = useSharedValue(null);
  const pendingMark = useSharedValue(null);

  // A completed mark stays pending until it renders as one of `marks`, so it does not blink.
  useEffect(() => pendingMark.set(null), [marks, pendingMark]);

  function cancelDrawing() {
    "worklet";
    dragStart.set(null);
    pendingMark.set(null);
  }

  const drawGesture = Gesture.Pan()
    .withTestId("draw")
    .enabled(!isFull)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(({ x, y }) => dragStart.set({ x, y }))
    .onUpdate(({ x, y }) => {
      pendingMark.set(dragStart.get() && createMark(dragStart.get(), { x, y }, frame.get()));
    })
    .onEnd(({ x, y }, isCompleted) => {
      const mark = dragStart.get() && createMark(dragStart.get(), { x, y }, frame.get());
      if (isCompleted && mark) {
        scheduleOnRN(onAddMark, mark);
      } else {
        cancelDrawing();
      }
    });

  const tapGesture = Gesture.Tap()
    .withTestId("tap")
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((point) => {
      const index = findMarkIndex(marks, point, frame.get());
      if (index >= 0) {
        onDeleteMark(index);
      }
    });

  const gesture = Gesture.Race(
    tapGesture,
    Gesture.Simultaneous(
      drawGesture,
      pinchGesture.onStart(cancelDrawing),
      panGesture.minPointers(2).onStart(cancelDrawing),
    ),
  );

  return (
    <ZoomedImage
      uri={uri}
      marks={marks}
      pendingMark={pendingMark}
      fittedFrame={fittedFrame}
      frame={frame}
      zoom={zoom}
      gesture={gesture}
    />
  );
}

export function MarkupCanvas({ width, height, ...surfaceProps }) {
  const { t } = useTranslation();
  const { marks, isFull, onAddMark, onDeleteMark } = surfaceProps;

  const addActions = Object.entries(PRESET_MARKS).map(([name, mark]) => ({
    name,
    label: t(`report.markup.actions.${name}`),
    run: () => onAddMark(mark),
  }));
  const deleteActions = marks.map((_, index) => ({
    name: `delete-${index + 1}`,
    label: t("report.markup.actions.delete", { number: index + 1 }),
    run: () => onDeleteMark(index),
  }));
  const actions = isFull ? deleteActions : [...addActions, ...deleteActions];

  return (
    <ImageViewport
      imageWidth={width}
      imageHeight={height}
      testID="markup-canvas"
      aria-label={t("report.markup.canvasLabel", { count: marks.length })}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
    >
      {(fittedFrame) => <DrawingSurface fittedFrame={fittedFrame} {...surfaceProps} />}
    </ImageViewport>
  );
}
