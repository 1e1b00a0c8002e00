import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, SectionLabel, Sheet, Text } from "@/components/ui";
import { useCategories } from "@/hooks/use-categories";
import { findChangedFields, formatSources } from "@/lib/staff/verdict-form";

function FieldComparison({ field, saved, fields }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();

  function formatValue(value) {
    if (field === "value") return value && t(`verdicts.values.${value}`);
    if (field === "categoryId") return getCategoryName(value);
    return field === "sources" ? formatSources(value) : value;
  }

  return (
    <Card className="gap-1">
      <SectionLabel>{t(`staff.fields.${field}`)}</SectionLabel>
      <Text variant="metaStrong" color="warning" className="mt-1">
        {t("staff.conflict.savedVersion")}
      </Text>
      <Text selectable>{formatValue(saved[field]) || t("staff.conflict.emptyValue")}</Text>
      <Text variant="metaStrong" color="link" className="mt-2">
        {t("staff.conflict.ownVersion")}
      </Text>
      <Text selectable>{formatValue(fields[field]) || t("staff.conflict.emptyValue")}</Text>
    </Card>
  );
}

/** Shows the fields in which the author's text and the newer saved version differ. */
export function ConflictSheet({ isOpen, edit, onClose }) {
  const { t } = useTranslation();
  const { fields, saved } = edit;

  function resolveConflict(applyChoice) {
    onClose();
    applyChoice();
  }

  return (
    <Sheet
      isOpen={isOpen && edit.hasConflict}
      icon="git-merge"
      tone="warning"
      title={t("staff.conflict.title")}
      onClose={onClose}
    >
      <Text color="foreground-muted">{t("staff.conflict.instruction")}</Text>
      {findChangedFields(fields, saved).map((field) => (
        <FieldComparison key={field} field={field} saved={saved} fields={fields} />
      ))}
      <View className="mt-1 gap-2">
        <Button
          label={t("staff.conflict.keepOwn")}
          onPress={() => resolveConflict(edit.keepOwnText)}
        />
        <Button
          variant="secondary"
          label={t("staff.conflict.useSaved")}
          onPress={() => resolveConflict(edit.discard)}
        />
      </View>
    </Sheet>
  );
}
