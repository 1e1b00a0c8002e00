import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSelector } from "react-redux";

import { AppBar, IconButton, Screen, ScrollContent } from "@/components/ui";
import { StaleDataBanner } from "@/components/verdicts/stale-data-banner";
import { VerdictDetail } from "@/components/verdicts/verdict-detail";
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
          onPress={() => router.push(`/staff/verdict/${verdict.id}`)}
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

  return (
    <Screen>
      <AppBar
        title={t("verdicts.detail.title")}
        trailing={detail.verdict && <VerdictActions verdict={detail.verdict} />}
      />
      <StaleDataBanner reason={detail.staleReason} />
      <ScrollContent>
        <VerdictDetail detail={detail} />
      </ScrollContent>
    </Screen>
  );
}
