import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ConnectionBanner } from "@/components/staff/shared/connection-banner";
import { ReasonDialog } from "@/components/staff/shared/reason-dialog";
import {
  AppBar,
  Badge,
  Banner,
  BottomActionBar,
  Button,
  Card,
  ListRow,
  ListSection,
  RefreshControl,
  Screen,
  ScrollContent,
  Text,
} from "@/components/ui";
import { VerdictBadge } from "@/components/verdicts/verdict-badge";
import { useCategories } from "@/hooks/use-categories";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRetractVerdictMutation } from "@/lib/api/staff-verdicts-api";
import { isEditor } from "@/lib/staff/review";
import { getStaffVerdictPath } from "@/lib/staff/routes";
import { selectStaffUser } from "@/lib/store/staff-session-slice";
import { selectHasUnsavedEdit } from "@/lib/store/verdict-edits-slice";

import { VersionHistory } from "./version-history";

function VerdictSummary({ verdict: { current, author, publisher, retraction } }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const details = [getCategoryName(current.categoryId), author?.displayName ?? publisher?.name];

  return (
    <Card className="gap-2">
      {retraction ? (
        <Badge icon="slash" label={t("staff.retraction.badge")} />
      ) : (
        <VerdictBadge value={current.value} />
      )}
      <Text role="heading" variant="header">
        {current.claimTitle}
      </Text>
      <Text variant="meta">{details.filter(Boolean).join(" · ")}</Text>
    </Card>
  );
}

export function PublishedVerdictScreen({ verdict, query }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const { current, corrections, retraction } = verdict;
  const user = useSelector(selectStaffUser);
  const hasUnsavedEdit = useSelector((state) => selectHasUnsavedEdit(state, current.id));
  const refreshProps = usePullToRefresh(query.refetch);
  const [retractVerdict] = useRetractVerdictMutation();
  const [isRetracting, setIsRetracting] = useState(false);
  const canCorrect = verdict.canCorrect && !retraction;
  const openEditor = () => router.navigate(`${getStaffVerdictPath(current.id)}/correct`);

  return (
    <Screen>
      <AppBar title={t("staff.published.detailTitle")} />
      <ConnectionBanner hasRefetchFailed={query.isError} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <VerdictSummary verdict={verdict} />
        {retraction ? (
          <Banner
            tone="neutral"
            icon="slash"
            title={t("staff.retraction.notice", { date: formatLongDate(retraction.createdAt) })}
            message={retraction.reason}
          />
        ) : null}
        {canCorrect || retraction ? null : (
          <Banner icon="lock" message={t("staff.published.readOnly")} />
        )}
        {hasUnsavedEdit ? (
          <Banner
            tone="warning"
            icon="edit-3"
            message={t("staff.correction.unpublished")}
            action={{ label: t("staff.notices.openText"), onPress: openEditor }}
          />
        ) : null}
        {corrections.length > 0 ? (
          <ListSection title={t("staff.correction.notes")}>
            {corrections.map(({ note, createdAt }) => (
              <ListRow
                key={createdAt}
                icon="edit-3"
                title={note}
                subtitle={formatLongDate(createdAt)}
              />
            ))}
          </ListSection>
        ) : null}
        <VersionHistory verdict={verdict} />
      </ScrollContent>
      {canCorrect ? (
        <BottomActionBar>
          {isEditor(user) ? (
            <Button
              variant="secondary"
              label={t("staff.retraction.action")}
              onPress={() => setIsRetracting(true)}
              className="grow"
            />
          ) : null}
          <Button
            icon="edit-3"
            label={t("staff.correction.action")}
            onPress={openEditor}
            className="grow-[2]"
          />
        </BottomActionBar>
      ) : null}
      <ReasonDialog
        isOpen={isRetracting}
        subjectId={current.id}
        icon="slash"
        title={t("staff.retraction.title")}
        message={t("staff.retraction.message")}
        placeholder={t("staff.retraction.placeholder")}
        confirmLabel={t("staff.retraction.confirm")}
        onSubmit={({ reason }) => retractVerdict({ verdictId: current.id, reason })}
        onClose={() => setIsRetracting(false)}
      />
    </Screen>
  );
}
