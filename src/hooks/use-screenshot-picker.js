import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { pickScreenshots } from "@/lib/store/screenshot-thunks";

export function useScreenshotPicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { photoPicker } = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isPickingRef = useRef(false);

  const recheckPermission = useCallback(async () => {
    if (isPermissionDenied && (await photoPicker.hasPermission())) {
      setIsPermissionDenied(false);
    }
  }, [isPermissionDenied, photoPicker]);
  useForegroundEffect(recheckPermission);

  async function openPicker() {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    try {
      const isGranted = await photoPicker.requestPermission();
      setIsPermissionDenied(!isGranted);
      if (isGranted) {
        await dispatch(pickScreenshots());
      }
    } catch {
      showToast({ message: t("report.screenshots.pickerFailed"), tone: "danger" });
    } finally {
      isPickingRef.current = false;
    }
  }

  return { isPermissionDenied, openPicker };
}
