import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { useTheme } from "@/hooks/use-theme";
import { VERDICT_SCALE, VERDICT_STYLES } from "@/lib/verdict-values";

function PanelHeading({ icon, tone, label }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={26} color={tone} />
      {/* At twice the size, the longest one-word rating would break in the middle. */}
      <Text variant="title" color={tone} maxFontSizeMultiplier={1.2} className="flex-1">
        {label}
      </Text>
    </View>
  );
}

/** It repeats the rating above it, so screen readers skip it. */
function RatingScale({ value }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-hidden className="mt-2 flex-row gap-1">
      {VERDICT_SCALE.map((step) => {
        const { tone } = VERDICT_STYLES[step];
        // The middle steps have the long labels, which must not break inside a word.
        const isEndStep = step === "false" || step === "true";
        const isCurrent = step === value;
        return (
          <View key={step} className={`flex-1 gap-1.5 ${isEndStep ? "" : "min-w-[78px]"}`}>
            <View
              className="h-2 rounded-full"
              style={{ backgroundColor: colors[tone], opacity: isCurrent ? 1 : 0.22 }}
            />
            <Text
              variant={isCurrent ? "captionStrong" : "caption"}
              color={isCurrent ? tone : "foreground-muted"}
              allowFontScaling={false}
            >
              {t(`verdicts.values.${step}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function RatingPanel({ value }) {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_STYLES[value];
  return (
    <Card tone={tone} className="gap-1.5">
      <PanelHeading icon={icon} tone={tone} label={t(`verdicts.values.${value}`)} />
      <Text>{t(`verdicts.summaries.${value}`)}</Text>
      <RatingScale value={value} />
    </Card>
  );
}

export function RetractionPanel({ retraction }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  return (
    <Card tone="neutral" className="gap-1.5">
      <PanelHeading icon="slash" tone="neutral" label={t("verdicts.detail.retracted")} />
      <Text selectable>{retraction.reason}</Text>
      <Text variant="meta">
        {t("verdicts.detail.retractedOn", { date: formatLongDate(retraction.createdAt) })}
      </Text>
    </Card>
  );
}
