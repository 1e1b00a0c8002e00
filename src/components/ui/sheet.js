import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/use-announcement";
import { LAYOUT } from "@/lib/theme/tokens";

import { IconTile } from "./icon";
import { ContentColumn } from "./screen";
import { SheetContainer } from "./sheet-host";
import { Text } from "./text";

function SheetBackground({ style }) {
  return (
    <View
      style={[style, { pointerEvents: "none" }]}
      className="rounded-t-sheet border-t border-border bg-background"
    />
  );
}

function SheetHandle() {
  return <View className="mb-3 mt-2.5 h-1 w-9 self-center rounded-full bg-input-border" />;
}

function SheetContent({ title, icon, tone, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  useAnnouncement(title);

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <ContentColumn
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="gap-3 px-4"
      >
        <View className="flex-row items-center gap-3">
          {icon ? <IconTile icon={icon} tone={tone} /> : null}
          <Text role="heading" variant="header" className="flex-1">
            {title}
          </Text>
        </View>
        {children}
      </ContentColumn>
      {/* The sheet takes its content's height, so this spacer lifts it above the keyboard. */}
      <View style={{ height: LAYOUT.pageMargin + Math.max(bottom, keyboardHeight) }} />
    </BottomSheetScrollView>
  );
}

function OpenSheet({ onClose, isDismissible = true, ...contentProps }) {
  const { top } = useSafeAreaInsets();
  const modalRef = useRef(null);
  const onCloseRef = useRef(null);

  // The ref is cleared on unmount, because the modal also reports the dismissal that follows it.
  useEffect(() => {
    onCloseRef.current = isDismissible ? onClose : null;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose, isDismissible]);

  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      // Unmounting alone starts a close that a touch can interrupt, leaving a sheet with no owner.
      modal.dismiss();
    };
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + LAYOUT.pageMargin}
      enablePanDownToClose={isDismissible}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={requestClose}
    >
      <SheetContent onClose={requestClose} {...contentProps} />
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet. A swipe, the backdrop and Android's back button call `onClose`, unless
 * `isDismissible` is false. Its children render at the root, outside the screen's contexts, so
 * it is hidden while a link or a share has put another screen in front.
 */
export function Sheet({ isOpen, ...props }) {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}
