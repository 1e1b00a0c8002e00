import { useTranslation } from "react-i18next";

import { ChipRow, FilterChip } from "@/components/ui";
import { useCategories } from "@/hooks/use-categories";

/** `categoryId` is null for all categories. */
export function CategoryChips({ categoryId, onChange }) {
  const { t } = useTranslation();
  const { categories } = useCategories();

  return (
    <ChipRow label={t("verdicts.list.categories")}>
      {[{ id: null, name: t("verdicts.list.all") }, ...categories].map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          isSelected={id === categoryId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
