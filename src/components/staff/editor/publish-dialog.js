import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RequestError } from "@/components/staff/shared/request-error";
import { Card, ConfirmationDialog, SectionLabel, Text } from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { toVerdictInput } from "@/lib/staff/verdict-form";

function PublicField({ field, text }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 border-t border-border pt-3">
      <SectionLabel>{t(`staff.fields.${field}`)}</SectionLabel>
      <Text color={text ? "foreground" : "foreground-muted"}>
        {text || t("staff.publish.notShown")}
      </Text>
    </View>
  );
}

/** The last look at what becomes public, above all the submitter's question and link. */
export function PublishDialog({ fields, error, children, ...dialogProps }) {
  const { t } = useTranslation();
  const input = toVerdictInput(fields);

  return (
    <ConfirmationDialog isOpen icon="send" cancelLabel={t("staff.publish.cancel")} {...dialogProps}>
      {children}
      <Card className="gap-3">
        <View className="gap-2">
          <VerdictBadge value={input.value} />
          <Text variant="cardTitle">{input.claimTitle}</Text>
        </View>
        <PublicField field="question" text={input.question} />
        <PublicField field="checkedUrl" text={input.checkedUrl} />
        {fields.correctionNote ? (
          <PublicField field="correctionNote" text={fields.correctionNote} />
        ) : null}
      </Card>
      <Text variant="meta">{t("staff.publish.privacyReminder")}</Text>
      <RequestError error={error} />
    </ConfirmationDialog>
  );
}
