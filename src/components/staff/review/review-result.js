import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  AppBar,
  BottomActionBar,
  Button,
  Card,
  Icon,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
} from "@/components/ui";
import { useAnnouncement } from "@/hooks/use-announcement";
import { returnToQueue } from "@/lib/staff/routes";

import { SkippedReportsNotice } from "./review-notices";

/** Confirms a rejection, a link or a publication, with the number of reports that it closed. */
export function ReviewResult({ report, outcome }) {
  const { t } = useTranslation();
  const title = t(`staff.result.${outcome.action}.title`);
  useAnnouncement(title);

  return (
    <Screen>
      <AppBar title={report.refCode} leading="close" onLeadingPress={returnToQueue} />
      <ScrollContent tabIndex={0} className="justify-center">
        <View className="items-center gap-2 pb-4">
          <View className="mb-3 h-[88px] w-[88px] items-center justify-center rounded-full bg-primary">
            <Icon name="check" size={40} color="primary-foreground" />
          </View>
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="foreground-muted" className="max-w-[320px] text-center">
            {t(`staff.result.${outcome.action}.message`, { count: outcome.reportCount })}
          </Text>
        </View>
        <Card className="gap-1.5">
          <SectionLabel>{t("staff.link.question")}</SectionLabel>
          <Text variant="strong">{report.question}</Text>
        </Card>
        <SkippedReportsNotice outcome={outcome} />
      </ScrollContent>
      <BottomActionBar>
        {report.verdictId ? (
          <Button
            variant="secondary"
            label={t("staff.result.openVerdict")}
            onPress={() => router.navigate(`/verdict/${report.verdictId}`)}
            className="grow"
          />
        ) : null}
        <Button label={t("staff.queue.return")} onPress={returnToQueue} className="grow" />
      </BottomActionBar>
    </Screen>
  );
}
