import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ArticleSheet } from "@/components/staff/shared/article-sheet";
import { ListRow, ListSection } from "@/components/ui";
import { useDateFormat } from "@/hooks/use-date-format";
import { findChangedFields, toArticle } from "@/lib/staff/verdict-form";

/** Lists every published version, newest first, with the fields that each one changed. */
export function VersionHistory({ verdict: { current, earlierVersions, author, publisher } }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useDateFormat();
  const [openIndex, setOpenIndex] = useState(null);
  const versions = [current, ...earlierVersions];

  // The API's version number also counts the saves of the draft, so these are numbered from 1.
  const getTitle = (index) =>
    t(index === 0 ? "staff.published.currentVersion" : "staff.published.version", {
      number: versions.length - index,
    });

  function describeChanges(index) {
    const previous = versions[index + 1];
    if (!previous) return t("staff.published.firstVersion");
    const labels = findChangedFields(previous, versions[index]).map((field) =>
      t(`staff.fields.${field}`).toLowerCase(),
    );
    if (labels.length === 0) return t("staff.published.noteOnly");
    return t("staff.published.changedFields", { fields: labels.join(", ") });
  }

  return (
    <>
      <ListSection title={t("staff.published.versions")}>
        {versions.map(({ version, updatedAt }, index) => (
          <ListRow
            key={version}
            icon={index === 0 ? "file-text" : "clock"}
            title={getTitle(index)}
            subtitle={`${formatLongDate(updatedAt)}, ${formatTime(updatedAt)}\n${describeChanges(index)}`}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </ListSection>
      {openIndex === null ? null : (
        <ArticleSheet
          icon="file-text"
          title={getTitle(openIndex)}
          verdict={toArticle(versions[openIndex], { author, publisher })}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
