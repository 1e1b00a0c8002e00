import { useEffect, useRef } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "@/hooks/use-services";
import { navigateToTab } from "@/lib/navigation";
import { receiveShare } from "@/lib/store/draft-thunks";
import { importScreenshots } from "@/lib/store/screenshot-thunks";

/**
 * Opens the report form with content from outside the app: a share, or photos that were picked
 * while Android had destroyed the activity. Call it once, after the store is rehydrated.
 */
export function useIncomingShare() {
  const dispatch = useDispatch();
  const { crashReporter, photoPicker, shareIntent } = useServices();
  const { share, resetShare } = shareIntent.useShare();
  const consumedShareRef = useRef(null);

  useEffect(() => {
    if (!share || share === consumedShareRef.current) {
      return;
    }
    consumedShareRef.current = share;
    dispatch(receiveShare(share));
    resetShare();
    navigateToTab("/report");
  }, [dispatch, resetShare, share]);

  useEffect(() => {
    async function importPendingImages() {
      const uris = await photoPicker.getPendingImages();
      if (uris.length > 0) {
        dispatch(importScreenshots(uris));
        navigateToTab("/report");
      }
    }
    importPendingImages().catch(crashReporter.captureError);
  }, [crashReporter, dispatch, photoPicker]);
}
