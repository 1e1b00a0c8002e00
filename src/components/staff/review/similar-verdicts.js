import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";

import { RequestError } from "@/components/staff/shared/request-error";
import { Button, ListRow, ListSection, Skeleton, SkeletonGroup, Text } from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { useListSuggestionsQuery } from "@/lib/api/staff-reports-api";
import { openReport } from "@/lib/staff/routes";

import { LinkDialog } from "./link-dialog";

/** The button moves under the text when it would leave the text less room. */
const MIN_TEXT_WIDTH = 200;

function MatchRow({ match: { verdict, matchType, isStrongMatch }, linkButton }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const details = [
    matchType === "url" && t("staff.link.samePublication"),
    !isStrongMatch && t("staff.link.weakMatch"),
    verdict.publisherName,
  ];

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/verdict/${verdict.id}`)}
        className="shrink grow gap-1.5 px-4 py-3 active:opacity-70"
        style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
      >
        <VerdictBadge value={verdict.value} />
        <Text variant="strong" numberOfLines={3}>
          {verdict.claimTitle}
        </Text>
        {details.some(Boolean) ? (
          <Text variant="meta">{details.filter(Boolean).join(" · ")}</Text>
        ) : null}
      </Pressable>
      {linkButton}
    </View>
  );
}

export function SimilarVerdicts({ report, canLink, isDisabled }) {
  const { t } = useTranslation();
  const { currentData: matches, isError, error, refetch } = useListSuggestionsQuery(report.id);
  const [selectedVerdict, setSelectedVerdict] = useState(null);
  const hasFailed = isError && !matches;

  function renderLinkButton(verdict) {
    return (
      <Button
        variant="tonal"
        size="small"
        label={t("staff.link.action")}
        aria-label={`${t("staff.link.action")}: ${verdict.claimTitle}`}
        isDisabled={isDisabled}
        onPress={() => setSelectedVerdict(verdict)}
        className="my-2 mr-3"
      />
    );
  }

  return (
    <>
      <ListSection title={t("staff.link.similarVerdicts")}>
        {matches || hasFailed ? null : (
          <SkeletonGroup className="gap-2 p-4">
            <Skeleton className="h-6 w-20" />
            <Skeleton className="h-4 w-3/4" />
          </SkeletonGroup>
        )}
        {hasFailed ? <RequestError error={error} onRetry={refetch} /> : null}
        {matches?.length === 0 ? (
          <ListRow title={t("staff.link.noSimilarVerdicts")} titleColor="foreground-muted" />
        ) : null}
        {matches?.map((match) => (
          <MatchRow
            key={match.verdict.id}
            match={match}
            linkButton={canLink ? renderLinkButton(match.verdict) : null}
          />
        ))}
        {canLink ? (
          <ListRow
            icon="search"
            title={t("staff.link.openPicker")}
            titleColor="link"
            disabled={isDisabled}
            onPress={() => openReport(report.id, "link")}
          />
        ) : null}
      </ListSection>
      {selectedVerdict ? (
        <LinkDialog
          report={report}
          verdict={selectedVerdict}
          onClose={() => setSelectedVerdict(null)}
        />
      ) : null}
    </>
  );
}
