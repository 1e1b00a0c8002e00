import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge, Card, Icon, IconButton, Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { openReport } from "@/lib/staff/routes";

function getCheckboxIcon({ isSelectable, isSelected }) {
  if (!isSelectable) return { name: "lock", color: "foreground-muted" };
  return isSelected
    ? { name: "check-square", color: "link" }
    : { name: "square", color: "foreground-muted" };
}

export const DuplicateCard = memo(function DuplicateCard({
  duplicate,
  isSelectable,
  isSelected,
  isNew,
  onSelectionChange,
}) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const { id, refCode, question, description, createdAt, assignee } = duplicate;
  const details = [refCode, formatRelativeTime(createdAt), assignee?.displayName];

  return (
    <Card isPadded={false} className="flex-row items-center pr-1">
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={() => onSelectionChange([id], !isSelected)}
        className="flex-1 flex-row gap-3 py-3 pl-4 active:opacity-70"
      >
        <Icon {...getCheckboxIcon({ isSelectable, isSelected })} />
        <View className="flex-1 gap-1">
          {isNew ? <Badge tone="info" label={t("staff.duplicates.new")} /> : null}
          <Text variant="strong" color={isSelected ? "foreground" : "foreground-muted"}>
            {question}
          </Text>
          {description ? (
            <Text color="foreground-muted" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
          <Text variant="meta">{details.filter(Boolean).join(" · ")}</Text>
        </View>
      </Pressable>
      <IconButton
        icon="chevron-right"
        size={18}
        color="foreground-muted"
        label={t("staff.duplicates.open", { refCode })}
        onPress={() => openReport(id)}
      />
    </Card>
  );
});
