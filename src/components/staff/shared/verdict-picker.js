import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CardList,
  ContentColumn,
  EmptyState,
  ErrorState,
  NextPageFooter,
  SearchField,
} from "@/components/ui";
import { VerdictCard, VerdictCardSkeletons } from "@/components/verdicts/verdict-card";
import { usePickerVerdicts } from "@/hooks/use-picker-verdicts";

/** Lists the published verdicts, newest first, or those that match a search. */
export function VerdictPicker({ onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { verdicts, searchText, error, refetch, pagination } = usePickerVerdicts(text);

  const renderItem = useCallback(
    ({ item }) => <VerdictCard verdict={item} onPress={onSelect} />,
    [onSelect],
  );

  function renderEmptyState() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!verdicts) return <VerdictCardSkeletons />;
    const key = searchText ? "staff.picker.noMatches" : "staff.picker.noVerdicts";
    return <EmptyState icon="search" title={t(`${key}.title`)} message={t(`${key}.message`)} />;
  }

  return (
    <View className="flex-1">
      <ContentColumn className="px-4 py-3">
        <SearchField
          value={text}
          onChangeText={setText}
          label={t("staff.picker.search")}
          placeholder={t("staff.picker.placeholder")}
        />
      </ContentColumn>
      <CardList
        hasTopMargin={false}
        key={searchText}
        data={verdicts}
        renderItem={renderItem}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<NextPageFooter {...pagination} />}
        onEndReached={pagination.onEndReached}
      />
    </View>
  );
}
