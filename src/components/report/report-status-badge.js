import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";

// Verified is violet, not green: green would read as a verdict of "True".
const STATUS_STYLES = {
  received: { tone: "neutral", icon: "inbox" },
  in_review: { tone: "warning", icon: "eye" },
  verified: { tone: "link", icon: "file-text" },
  rejected: { tone: "danger", icon: "slash" },
};

export function ReportStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`report.status.${status}`)} {...STATUS_STYLES[status]} />;
}
