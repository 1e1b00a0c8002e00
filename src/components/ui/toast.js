import { Fragment, useEffect } from "react";
import { Platform, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { useDispatch, useSelector } from "react-redux";

import { useAnnouncement } from "@/hooks/use-announcement";
import { selectToast, toastHidden } from "@/lib/store/toast-slice";

import { Icon } from "./icon";
import { ContentColumn } from "./screen";
import { Text } from "./text";

const DURATION_MS = 5000;
const ICONS = { neutral: "info", success: "check-circle", danger: "alert-circle" };

function ModalOverlay({ children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

// On iOS a native modal covers the root view.
const Overlay = Platform.OS === "ios" ? ModalOverlay : Fragment;

/** Shows the store's toast over the app bar, where no keyboard or action bar covers it. */
export function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => dispatch(toastHidden()), DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <Overlay>
      <Animated.View
        entering={FadeInUp.duration(180)}
        style={{ position: "absolute", top: top + 4, left: 0, right: 0, pointerEvents: "none" }}
      >
        <ContentColumn className="px-3">
          <View
            role="status"
            className={`min-h-11 flex-row items-center gap-2.5 rounded-card px-4 py-3 ${toast.tone === "danger" ? "bg-danger" : "bg-foreground"}`}
          >
            <Icon name={ICONS[toast.tone] ?? ICONS.neutral} size={18} color="background" />
            <Text variant="label" color="background" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </ContentColumn>
      </Animated.View>
    </Overlay>
  );
}
