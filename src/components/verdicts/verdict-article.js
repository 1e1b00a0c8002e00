import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, ListRow, ListSection, SectionLabel, Text } from "@/components/ui";
import { useCategories } from "@/hooks/use-categories";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenUrl } from "@/hooks/use-open-url";
import { getDisplayHost } from "@/lib/url";

import { RatingPanel, RetractionPanel } from "./rating-panel";
import { VerdictBadge } from "./verdict-badge";

/** A longer claim is set smaller, under a badge, as it can push the rating panel off screen. */
const MAX_LARGE_TITLE_LENGTH = 140;

function LinkRow({ url, ...rowProps }) {
  const openUrl = useOpenUrl();
  return <ListRow accessory="external" onPress={() => openUrl(url)} {...rowProps} />;
}

function ArticleHeader({
  verdict: { claimTitle = "", value, retraction, categoryId, publishedAt, reportCount },
}) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatLongDate } = useDateFormat();
  const isLongClaim = claimTitle.length > MAX_LARGE_TITLE_LENGTH;
  const metadata = [
    getCategoryName(categoryId),
    publishedAt && formatLongDate(publishedAt),
    reportCount > 1 && t("verdicts.askedBy", { count: reportCount }),
  ];

  return (
    <View className="gap-1">
      <Text variant="meta">{metadata.filter(Boolean).join(" · ")}</Text>
      {isLongClaim && (value || retraction) ? (
        <View className="my-1">
          {value ? (
            <VerdictBadge value={value} />
          ) : (
            <Badge icon="slash" label={t("verdicts.detail.retracted")} />
          )}
        </View>
      ) : null}
      <Text role="heading" selectable variant={isLongClaim ? "cardTitle" : "title"}>
        {claimTitle}
      </Text>
    </View>
  );
}

function QuestionSection({ verdict: { question, checkedUrl } }) {
  const { t } = useTranslation();
  if (!question && !checkedUrl) return null;
  return (
    <ListSection>
      {question ? (
        <View className="gap-1.5 p-4">
          <SectionLabel>{t("verdicts.detail.question")}</SectionLabel>
          <Text selectable>{question}</Text>
        </View>
      ) : null}
      {checkedUrl ? (
        <LinkRow
          icon="link"
          url={checkedUrl}
          title={getDisplayHost(checkedUrl)}
          subtitle={t("verdicts.detail.checkedPublication")}
        />
      ) : null}
    </ListSection>
  );
}

function FindingsSection({ verdict: { body, publisher } }) {
  const { t } = useTranslation();
  const paragraphs = (body ?? "")
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  if (paragraphs.length === 0) return null;
  return (
    <View className="mt-2 gap-2.5">
      <SectionLabel>
        {publisher
          ? t("verdicts.detail.publisherFindings", { name: publisher.name })
          : t("verdicts.detail.findings")}
      </SectionLabel>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="body" selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

function SourcesSection({ verdict: { sources, publisher } }) {
  const { t } = useTranslation();
  if (!sources?.length) return null;
  // The source of an imported verdict is the publisher's own review.
  const untitledSubtitle = publisher ? t("verdicts.detail.fullReview") : null;
  return (
    <ListSection title={t("verdicts.detail.sources")}>
      {sources.map(({ title, url }, index) => {
        const host = getDisplayHost(url);
        return (
          <LinkRow
            key={index}
            icon="book-open"
            url={url}
            title={title || host}
            subtitle={title && title !== host ? host : untitledSubtitle}
          />
        );
      })}
    </ListSection>
  );
}

function CorrectionsSection({ verdict: { corrections } }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  if (!corrections?.length) return null;
  return (
    <ListSection title={t("verdicts.detail.corrections")}>
      {corrections.map(({ note, createdAt }, index) => (
        <ListRow
          key={index}
          icon="edit-3"
          iconColor="warning"
          title={note}
          subtitle={formatLongDate(createdAt)}
        />
      ))}
    </ListSection>
  );
}

/** Tells a returning reader near the top that the text has changed. */
function CorrectionBadge({ verdict: { corrections, retraction } }) {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  if (!corrections?.length || retraction) return null;
  const latestTime = Math.max(...corrections.map(({ createdAt }) => Date.parse(createdAt)));
  return (
    <Badge
      tone="warning"
      icon="edit-3"
      label={t("verdicts.detail.corrected", { date: formatLongDate(latestTime) })}
    />
  );
}

function PublisherSection({ verdict: { publisher } }) {
  const { t } = useTranslation();
  if (!publisher) return null;
  const rowProps = {
    icon: "award",
    title: t("verdicts.checkedBy", { name: publisher.name }),
    subtitle: t("verdicts.detail.publisherNote"),
  };
  return (
    <ListSection>
      {publisher.url ? <LinkRow url={publisher.url} {...rowProps} /> : <ListRow {...rowProps} />}
    </ListSection>
  );
}

function AuthorSection({ verdict: { author } }) {
  const { t } = useTranslation();
  if (!author) return null;
  return (
    <ListSection title={t("verdicts.detail.author")}>
      <ListRow
        icon="user-check"
        title={author.displayName}
        subtitle={t(`common.roles.${author.role}`)}
      />
    </ListSection>
  );
}

/**
 * A verdict as readers see it. A section whose fields are missing or empty is left out.
 *
 * @param {{verdict: Partial<import("@/lib/api/schema").components["schemas"]["Verdict"]>}} props
 */
export function VerdictArticle({ verdict }) {
  return (
    <View className="gap-3">
      <ArticleHeader verdict={verdict} />
      {verdict.retraction ? <RetractionPanel retraction={verdict.retraction} /> : null}
      {verdict.value ? <RatingPanel value={verdict.value} /> : null}
      <CorrectionBadge verdict={verdict} />
      <PublisherSection verdict={verdict} />
      <QuestionSection verdict={verdict} />
      <FindingsSection verdict={verdict} />
      <SourcesSection verdict={verdict} />
      <CorrectionsSection verdict={verdict} />
      <AuthorSection verdict={verdict} />
    </View>
  );
}
