import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { useAnnouncement } from "@/hooks/use-announcement";

/** @param {{ verdict: import("@/lib/api/schema").components["schemas"]["VerdictCard"] }} props */
function MatchRow({ verdict }) {
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-2 rounded-[12px] bg-surface py-2.5 pl-3 pr-2 active:opacity-70"
      onPress={() => router.navigate(`/verdict/${verdict.id}`)}
    >
      <View className="flex-1 gap-1.5">
        <VerdictBadge value={verdict.value} />
        <Text variant="strong" numberOfLines={3}>
          {verdict.claimTitle}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="link" />
    </Pressable>
  );
}

/** "Already checked" for verdicts on the same link, "Similar verdict" for strong text matches. */
export function VerdictMatchCard({ matches }) {
  const { t } = useTranslation();
  const { matchType } = matches[0];
  const title = t(`report.matches.${matchType}Title`);
  useAnnouncement(title);

  return (
    <Card tone="link" isPadded={false} className="gap-1.5 p-1.5">
      <View className="gap-0.5 px-3 pb-0.5 pt-2">
        <Text role="heading" variant="sectionLabel" color="link">
          {title}
        </Text>
        <Text variant="meta">
          {t(`report.matches.${matchType}Message`, { count: matches.length })}
        </Text>
      </View>
      {matches.map(({ verdict }) => (
        <MatchRow key={verdict.id} verdict={verdict} />
      ))}
    </Card>
  );
}
