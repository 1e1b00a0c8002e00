import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { shallowEqual } from "react-redux";

import { Card, Icon, Skeleton, SkeletonGroup, Text } from "@/components/ui";
import { useCategories } from "@/hooks/use-categories";
import { useDateFormat } from "@/hooks/use-date-format";

import { VerdictBadge } from "./verdict-badge";

const SKELETON_TITLE_WIDTHS = ["w-2/3", "w-1/3", "w-3/4", "w-1/2"];

function openVerdict(verdict) {
  Keyboard.dismiss();
  // With `push`, a double tap would open the verdict twice.
  router.navigate(`/verdict/${verdict.id}`);
}

function getFootnote({ publisherName, reportCount }, t) {
  if (publisherName) {
    return { icon: "book-open", text: t("verdicts.checkedBy", { name: publisherName }) };
  }
  if (reportCount > 1) {
    return { icon: "users", text: t("verdicts.askedBy", { count: reportCount }) };
  }
  return null;
}

/** @param {{verdict: import("@/lib/api/schema").components["schemas"]["VerdictCard"]}} props */
function VerdictCardContent({ verdict, onPress = openVerdict }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatShortDate } = useDateFormat();
  const footnote = getFootnote(verdict, t);

  return (
    <Card onPress={() => onPress(verdict)} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <VerdictBadge value={verdict.value} />
        <Text variant="meta">{formatShortDate(verdict.publishedAt)}</Text>
      </View>
      <Text variant="cardTitle" numberOfLines={5}>
        {verdict.claimTitle}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="meta">{getCategoryName(verdict.categoryId)}</Text>
        {footnote ? (
          <View className="shrink flex-row items-center gap-1.5">
            <Icon name={footnote.icon} size={13} isInline color="foreground-muted" />
            <Text variant="meta" numberOfLines={1} className="shrink">
              {footnote.text}
            </Text>
          </View>
        ) : null}
      </View>
    </Card>
  );
}

// A refetch returns new objects for the same cards, so `verdict` is compared by its fields.
export const VerdictCard = memo(
  VerdictCardContent,
  (previous, next) =>
    previous.onPress === next.onPress && shallowEqual(previous.verdict, next.verdict),
);

export function VerdictCardSkeletons() {
  return (
    <SkeletonGroup className="gap-2.5">
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Card key={width} className="gap-3">
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-6 w-24" />
            <Skeleton className="h-3 w-12" />
          </View>
          <Skeleton className="h-4 w-full" />
          <Skeleton className={`h-4 ${width}`} />
          <Skeleton className="h-3 w-16" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
