import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import { ReferenceCodeCard } from "@/components/report/reference-code-card";
import {
  BottomActionBar,
  Button,
  Icon,
  ListRow,
  ListSection,
  Screen,
  ScrollContent,
  Text,
} from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDateFormat } from "@/hooks/use-date-format";
import { navigateToTab } from "@/lib/navigation";
import { selectSentReportById } from "@/lib/store/sent-reports-slice";

export default function SentScreen() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { formatRelativeTime } = useDateFormat();
  const { reportId } = useLocalSearchParams();
  const report = useSelector((state) => selectSentReportById(state, reportId));
  useAnnouncement(report && t("report.sent.title"));

  if (!report) {
    return <Redirect href="/my-reports" />;
  }
  return (
    <Screen>
      <ScrollContent className="justify-center" style={{ marginTop: top }}>
        <View className="h-[88px] w-[88px] items-center justify-center self-center rounded-full bg-primary">
          <Icon name="check" size={44} color="primary-foreground" />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {t("report.sent.title")}
        </Text>
        <ReferenceCodeCard refCode={report.refCode} />
        <ListSection title={t("report.sent.nextSteps")}>
          <ListRow
            icon="check-circle"
            title={t("report.status.received")}
            subtitle={formatRelativeTime(report.sentAt)}
          />
          <ListRow
            icon="eye"
            title={t("report.sent.reviewTitle")}
            subtitle={t("report.sent.reviewSubtitle")}
          />
          <ListRow
            icon="mail"
            title={t("report.sent.verdictTitle")}
            subtitle={t("report.sent.verdictSubtitle")}
          />
        </ListSection>
      </ScrollContent>
      <BottomActionBar>
        <Button
          label={t("report.form.title")}
          variant="secondary"
          className="grow"
          onPress={() => navigateToTab("/report")}
        />
        <Button
          label={t("common.tabs.verdicts")}
          className="grow"
          onPress={() => navigateToTab("/")}
        />
      </BottomActionBar>
    </Screen>
  );
}
