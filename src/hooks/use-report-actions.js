import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useDispatch, useStore } from "react-redux";

import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { playErrorHaptic, playSuccessHaptic } from "@/lib/haptics";
import { TEXT_FIELDS } from "@/lib/report/report-form";
import { saveDraft } from "@/lib/store/draft-thunks";
import { selectReportForm } from "@/lib/store/report-form-slice";
import { noticeShown, selectNotice } from "@/lib/store/report-session-slice";
import { submitReport } from "@/lib/store/submission-thunks";
import { validateReportField } from "@/lib/validation";

/** The Report and Save draft buttons. The form is read on press, so typing renders nothing here. */
export function useReportActions(focusField) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const { imageFiles } = useServices();
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  async function submit() {
    const form = selectReportForm(store.getState());
    const invalidField = TEXT_FIELDS.find((field) => validateReportField(field, form[field]));
    setIsSubmitAttempted(true);
    if (invalidField) {
      playErrorHaptic();
      focusField(invalidField);
      return;
    }
    Keyboard.dismiss();
    if (!form.screenshots.every(({ fileName }) => imageFiles.hasFile(fileName))) {
      dispatch(noticeShown({ type: "screenshotMissing" }));
      return;
    }
    const reportId = await dispatch(submitReport());
    if (reportId) {
      playSuccessHaptic();
      router.push({ pathname: "/sent", params: { reportId } });
    } else if (selectNotice(store.getState())) {
      playErrorHaptic();
      if (!navigation.isFocused()) {
        showToast({ message: t("report.toasts.notSent"), tone: "danger" });
      }
    }
  }

  async function save() {
    Keyboard.dismiss();
    if (await dispatch(saveDraft())) {
      playSuccessHaptic();
      showToast({ message: t("report.toasts.draftSaved"), tone: "success" });
      router.navigate("/drafts");
    }
  }

  return { isSubmitAttempted, save, submit };
}
