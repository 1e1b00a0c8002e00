import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { CardSeparator } from "@/components/staff/shared/list-parts";
import {
  AppBar,
  Banner,
  BottomActionBar,
  Button,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  SectionLabel,
  Text,
  useListContentStyle,
} from "@/components/ui";
import { VerdictCardSkeletons } from "@/components/verdicts/verdict-card";
import { useDuplicates } from "@/hooks/use-duplicates";
import { MAX_DUPLICATE_COUNT } from "@/lib/api/staff-reports-api";
import { navigateBack } from "@/lib/navigation";
import { canActOnReport, canIncludeDuplicate } from "@/lib/staff/review";
import { allDuplicatesToggled, duplicateToggled } from "@/lib/store/duplicate-selections-slice";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

import { DuplicateCard } from "./duplicate-card";

function DuplicatesHeader({ report, canAct }) {
  const { t } = useTranslation();
  return (
    <View className="mb-3 gap-3">
      <Card tone="link" className="gap-1.5">
        <SectionLabel color="link">{t("staff.duplicates.thisReport")}</SectionLabel>
        <Text variant="strong">{report.question}</Text>
      </Card>
      {canAct ? <Text color="foreground-muted">{t("staff.duplicates.instruction")}</Text> : null}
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
  const contentStyle = useListContentStyle();
  const { duplicates, includableCount, selectedIds, isReady, error, refetch } =
    useDuplicates(report);
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const canAct = canActOnReport(report, user);
  const areAllSelected = selectedIds.length === includableCount;

  const toggleDuplicate = useCallback(
    (duplicateId) => dispatch(duplicateToggled({ reportId: report.id, duplicateId })),
    [dispatch, report.id],
  );

  function renderEmptyState() {
    if (isReady) return <EmptyState icon="layers" title={t("staff.duplicates.empty")} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <VerdictCardSkeletons />;
  }

  const isSelecting = canAct && includableCount > 0;
  const position = { number: selectedIds.length, total: duplicates.length };
  return (
    <Screen>
      <AppBar
        title={t("staff.duplicates.title")}
        trailing={
          isSelecting ? (
            <Text
              variant="meta"
              accessibilityLabel={t("staff.duplicates.tally", position)}
            >{`${position.number} / ${position.total}`}</Text>
          ) : null
        }
      />
      <FlashList
        data={duplicates}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DuplicateCard
            duplicate={item}
            isSelectable={canAct && canIncludeDuplicate(item, report, user)}
            isSelected={canAct && selectedIdSet.has(item.id)}
            onToggle={toggleDuplicate}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<DuplicatesHeader report={report} canAct={canAct} />}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={contentStyle}
      />
      {isSelecting ? (
        <BottomActionBar>
          <Button
            variant="secondary"
            label={t(areAllSelected ? "staff.duplicates.untickAll" : "staff.duplicates.tickAll")}
            onPress={() =>
              dispatch(allDuplicatesToggled({ reportId: report.id, isSelected: !areAllSelected }))
            }
            className="grow"
          />
          <Button label={t("common.done")} onPress={navigateBack} className="grow" />
        </BottomActionBar>
      ) : null}
    </Screen>
  );
}
