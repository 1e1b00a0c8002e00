import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { IconButton, Text } from "@/components/ui";
import { selectSentReportCount } from "@/lib/store/sent-reports-slice";
import { introDismissed, selectIsIntroDismissed } from "@/lib/store/settings-slice";

/** Explains sharing until it is dismissed or the first report is sent. */
export function IntroCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isDismissed = useSelector(selectIsIntroDismissed);
  const sentReportCount = useSelector(selectSentReportCount);
  if (isDismissed || sentReportCount > 0) return null;

  return (
    <View className="mb-2.5 gap-1.5 rounded-sheet bg-primary p-5">
      <Text variant="sectionLabel" color="primary-foreground" className="mr-7">
        {t("verdicts.intro.label")}
      </Text>
      <Text variant="header" color="on-primary" className="mr-4">
        {t("verdicts.intro.title")}
      </Text>
      <Text variant="meta" color="on-primary" className="opacity-90">
        {t("verdicts.intro.hint")}
      </Text>
      <IconButton
        icon="x"
        size={18}
        color="on-primary"
        label={t("verdicts.intro.dismiss")}
        onPress={() => dispatch(introDismissed())}
        className="absolute right-1.5 top-1.5"
      />
    </View>
  );
}
