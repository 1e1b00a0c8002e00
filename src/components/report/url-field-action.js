import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Button, IconButton } from "@/components/ui";
import { useToast } from "@/hooks/use-toast";
import { pasteLink } from "@/lib/store/draft-thunks";
import { fieldChanged, selectReportForm } from "@/lib/store/report-form-slice";
import { selectIsFormLocked } from "@/lib/store/report-session-slice";

// "Copy link" in some iOS apps stores a URL item with no text.
async function readClipboard() {
  const mayHoldUrlItem = Platform.OS === "ios" && !(await Clipboard.hasStringAsync());
  return mayHoldUrlItem ? ((await Clipboard.getUrlAsync()) ?? "") : Clipboard.getStringAsync();
}

/** Paste while the URL field is empty, and Clear once it has text. */
export function UrlFieldAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hasUrl = useSelector((state) => selectReportForm(state).url !== "");
  const isLocked = useSelector(selectIsFormLocked);

  async function pasteFromClipboard() {
    // A refused clipboard prompt leaves nothing to paste, like an empty clipboard.
    const text = await readClipboard().catch(() => "");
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
        isDisabled={isLocked}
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
