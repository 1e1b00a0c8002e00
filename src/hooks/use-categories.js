import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectCachedCategories } from "@/lib/store/verdict-cache-slice";

/** Returns the categories with names in the current language. The root layout fetches them. */
export function useCategories() {
  const { i18n } = useTranslation();
  const cachedCategories = useSelector(selectCachedCategories);

  return useMemo(() => {
    const categories = cachedCategories.map(({ id, nameEn, namePl }) => ({
      id,
      name: i18n.language === "pl" ? namePl : nameEn,
    }));
    const getCategoryName = (id) => categories.find((category) => category.id === id)?.name ?? "";
    return { categories, getCategoryName };
  }, [cachedCategories, i18n.language]);
}
