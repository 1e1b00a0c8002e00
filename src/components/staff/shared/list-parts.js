import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Spinner } from "@/components/ui";

export function CardSeparator() {
  return <View className="h-2.5" />;
}

/** The button covers a failed page, and an end that was reached during a refetch. */
export function NextPageFooter({ hasNextPage, isFetchingNextPage, fetchNextPage }) {
  const { t } = useTranslation();
  if (!hasNextPage) return null;

  return (
    <View className="min-h-[76px] items-center justify-center">
      {isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Button variant="text" label={t("staff.list.loadMore")} onPress={() => fetchNextPage()} />
      )}
    </View>
  );
}
