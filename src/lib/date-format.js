import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { pl } from "date-fns/locale/pl";

const DATE_LOCALES = { en: enGB, pl };

/** Each formatter takes an ISO string, a timestamp in milliseconds or a Date. */
export function createDateFormatters(language, t) {
  const options = { locale: DATE_LOCALES[language] };

  function formatShortDate(date) {
    const now = new Date();
    const ageInDays = differenceInCalendarDays(now, date);
    if (ageInDays === 0) return t("common.dates.today");
    if (ageInDays === 1) return t("common.dates.yesterday");
    return format(date, isSameYear(now, date) ? "d MMM" : "d MMM yyyy", options);
  }

  function formatRelativeTime(date) {
    const now = new Date();
    if (differenceInMinutes(now, date) < 1) return t("common.dates.justNow");
    if (differenceInCalendarDays(now, date) >= 7) return formatShortDate(date);
    return formatDistanceStrict(date, now, {
      ...options,
      addSuffix: true,
      roundingMethod: "floor",
    });
  }

  return {
    formatShortDate,
    formatRelativeTime,
    formatLongDate: (date) => format(date, "d MMMM yyyy", options),
    formatTime: (date) => format(date, "H:mm", options),
  };
}
