import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSelector } from "react-redux";

import { AppBar, IconButton, RefreshControl, Screen, ScrollContent } from "@/components/ui";
import { StaleDataBanner } from "@/components/verdicts/stale-data-banner";
import { VerdictDetail } from "@/components/verdicts/verdict-detail";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useShareVerdict } from "@/hooks/use-share-verdict";
import { useVerdictDetail } from "@/hooks/use-verdict-detail";
import { selectStaffUser } from "@/lib/store/staff-session-slice";

const SHARE_ICON = Platform.select({ android: "share-2", default: "share" });

function VerdictActions({ verdict }) {
  const { t } = useTranslation();
  const shareVerdict = useShareVerdict();
  const isSignedIn = Boolean(useSelector(selectStaffUser));

  return (
    <View className="-mr-2.5 flex-row">
      {isSignedIn && !verdict.retraction ? (
        <IconButton
          icon="edit-3"
          label={t("verdicts.detail.edit")}
          onPress={() => router.navigate(`/staff/verdict/${verdict.id}`)}
        />
      ) : null}
      <IconButton
        icon={SHARE_ICON}
        label={t("verdicts.detail.share")}
        onPress={() => shareVerdict(verdict)}
      />
    </View>
  );
}

export default function VerdictScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const detail = useVerdictDetail(id);
  const refreshProps = usePullToRefresh(detail.refetch);

  return (
    <Screen>
      <AppBar
        title={t("verdicts.detail.title")}
        trailing={detail.verdict && <VerdictActions verdict={detail.verdict} />}
      />
      <StaleDataBanner reason={detail.staleReason} />
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <VerdictDetail detail={detail} />
      </ScrollContent>
    </Screen>
  );
}
