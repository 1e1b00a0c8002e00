import { useTranslation } from "react-i18next";

import { Button, Sheet } from "@/components/ui";
import { VerdictArticle } from "@/components/verdicts/verdict-article";

/** Shows a verdict as readers see it. */
export function ArticleSheet({ title, icon, verdict, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={title} icon={icon} onClose={onClose}>
      <VerdictArticle verdict={verdict} />
      <Button variant="secondary" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}
