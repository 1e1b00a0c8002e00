import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Button, IconButton } from "@/components/ui";
import { useToast } from "@/hooks/use-toast";
import { pasteLink } from "@/lib/store/draft-thunks";
import { fieldChanged, selectReportForm } from "@/lib/store/report-form-slice";
import { selectIsSending } from "@/lib/store/report-session-slice";

/** Paste while the URL field is empty, and Clear once it has text. */
export function UrlFieldAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasUrl = useSelector((state) => selectReportForm(state).url !== "");
  const isSending = useSelector(selectIsSending);

  async function pasteFromClipboard() {
    // A refused clipboard prompt leaves nothing to paste, like an empty clipboard.
    const text = await Clipboard.getStringAsync().catch(() => "");
    if (text.trim() === "") {
      showToast({ message: t("report.form.clipboardEmpty") });
    } else {
      dispatch(pasteLink(text));
    }
  }

  if (hasUrl) {
    return (
      <IconButton
        icon="x"
        size={18}
        color="foreground-muted"
        label={t("report.form.clearUrl")}
        isDisabled={isSending}
        onPress={() => dispatch(fieldChanged({ field: "url", value: "" }))}
      />
    );
  }
  return (
    <Button
      label={t("report.form.paste")}
      icon="clipboard"
      variant="text"
      size="small"
      onPress={pasteFromClipboard}
    />
  );
}
