import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDialog } from "@/components/staff/shared/discard-guard";
import { Button } from "@/components/ui";
import { useToast } from "@/hooks/use-toast";
import { navigateBack } from "@/lib/navigation";
import { formatVerdictText } from "@/lib/staff/verdict-form";

export function CopyTextButton({ edit }) {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyText() {
    await setStringAsync(formatVerdictText(edit.fields));
    showToast({ tone: "success", message: t("staff.editor.copied") });
  }

  return (
    <Button icon="copy" label={t("staff.editor.copy")} onPress={copyText} className="grow-[2]" />
  );
}

/** Drops the text that only this phone holds, and leaves the editor. */
export function DiscardEditButton({ edit }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardEdit() {
    setIsConfirming(false);
    edit.discard();
    navigateBack();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t("staff.discard.confirm")}
        isDisabled={edit.isSynchronized}
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      <DiscardDialog
        isOpen={isConfirming}
        onConfirm={discardEdit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
