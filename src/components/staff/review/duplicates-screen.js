import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import {
  AppBar,
  Banner,
  BottomActionBar,
  Button,
  Card,
  CardList,
  EmptyState,
  ErrorState,
  Screen,
  SectionLabel,
  Text,
} from "@/components/ui";
import { VerdictCardSkeletons } from "@/components/verdicts/verdict-card";
import { useDuplicates } from "@/hooks/use-duplicates";
import { MAX_DUPLICATE_COUNT } from "@/lib/api/staff-reports-api";
import { navigateBack } from "@/lib/navigation";
import { canActOnReport } from "@/lib/staff/review";
import { duplicatesExcluded, duplicatesSelected } from "@/lib/store/duplicate-selections-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

import { DuplicateCard } from "./duplicate-card";
import { NewDuplicatesNotice } from "./new-duplicates-notice";

function DuplicatesHeader({ report, canAct, newCount, onSelectNew }) {
  const { t } = useTranslation();
  return (
    <View className="mb-3 gap-3">
      <Card tone="link" className="gap-1.5">
        <SectionLabel color="link">{t("staff.duplicates.thisReport")}</SectionLabel>
        <Text variant="strong">{report.question}</Text>
      </Card>
      {canAct ? <Text color="foreground-muted">{t("staff.duplicates.instruction")}</Text> : null}
      {canAct ? (
        <NewDuplicatesNotice
          count={newCount}
          actionLabel={t("staff.duplicates.tickNew", { count: newCount })}
          onPress={onSelectNew}
        />
      ) : null}
      {report.duplicateCount > MAX_DUPLICATE_COUNT ? (
        <Banner message={t("staff.duplicates.overLimit", { limit: MAX_DUPLICATE_COUNT })} />
      ) : null}
    </View>
  );
}

export function DuplicatesScreen({ report }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectStaffUser);
  const { duplicates, includableIds, selectedIds, newIds, isReady, error, refetch } =
    useDuplicates(report);
  const [includableIdSet, selectedIdSet, newIdSet] = useMemo(
    () => [includableIds, selectedIds, newIds].map((ids) => new Set(ids)),
    [includableIds, selectedIds, newIds],
  );
  const canAct = canActOnReport(report, user);
  const areAllSelected = selectedIds.length === includableIds.length;

  // New arrivals come first. The order is fixed on opening, so that no card moves under a finger.
  const [leadingIdSet] = useState(newIdSet);
  const orderedDuplicates = useMemo(
    () => [
      ...duplicates.filter(({ id }) => leadingIdSet.has(id)),
      ...duplicates.filter(({ id }) => !leadingIdSet.has(id)),
    ],
    [duplicates, leadingIdSet],
  );

  const changeSelection = useCallback(
    (duplicateIds, isSelected) => {
      const createAction = isSelected ? duplicatesSelected : duplicatesExcluded;
      dispatch(createAction({ reportId: report.id, duplicateIds }));
    },
    [dispatch, report.id],
  );

  function renderEmptyState() {
    if (isReady) return <EmptyState icon="layers" title={t("staff.duplicates.empty")} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <VerdictCardSkeletons />;
  }

  const isSelecting = canAct && includableIds.length > 0;
  const position = { number: selectedIds.length, total: duplicates.length };
  return (
    <Screen>
      <AppBar
        title={t("staff.duplicates.title")}
        trailing={
          isSelecting ? (
            <Text
              variant="meta"
              maxFontSizeMultiplier={1.3}
              accessibilityLabel={t("staff.duplicates.tally", position)}
            >{`${position.number} / ${position.total}`}</Text>
          ) : null
        }
      />
      <CardList
        data={orderedDuplicates}
        renderItem={({ item }) => (
          <DuplicateCard
            duplicate={item}
            isSelectable={canAct && includableIdSet.has(item.id)}
            isSelected={canAct && selectedIdSet.has(item.id)}
            isNew={canAct && newIdSet.has(item.id)}
            onSelectionChange={changeSelection}
          />
        )}
        ListHeaderComponent={
          <DuplicatesHeader
            report={report}
            canAct={canAct}
            newCount={newIds.length}
            onSelectNew={() => changeSelection(newIds, true)}
          />
        }
        ListEmptyComponent={renderEmptyState()}
      />
      {isSelecting ? (
        <BottomActionBar>
          <Button
            variant="secondary"
            label={t(areAllSelected ? "staff.duplicates.untickAll" : "staff.duplicates.tickAll")}
            onPress={() => changeSelection(includableIds, !areAllSelected)}
            className="grow"
          />
          <Button label={t("common.done")} onPress={navigateBack} className="grow" />
        </BottomActionBar>
      ) : null}
    </Screen>
  );
}
