import { createDateFormatters } from "./date-format";
import { i18n } from "./i18n";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T12:00:00") }));

it.each([
  ["en", "formatShortDate", "2027-01-11T00:05:00", "Today"],
  ["en", "formatShortDate", "2027-01-10T23:55:00", "Yesterday"],
  ["en", "formatShortDate", "2027-01-03T12:00:00", "3 Jan"],
  ["pl", "formatShortDate", "2026-10-03T12:00:00", "3 paź 2026"],
  ["pl", "formatLongDate", "2027-01-03T12:00:00", "3 stycznia 2027"],
  ["en", "formatTime", "2027-01-11T09:40:00", "9:40"],
  ["en", "formatRelativeTime", "2027-01-11T12:03:00", "Just now"],
  ["en", "formatRelativeTime", "2027-01-11T11:55:00", "5 minutes ago"],
  ["pl", "formatRelativeTime", "2027-01-11T09:00:00", "3 godziny temu"],
  ["en", "formatRelativeTime", "2027-01-02T12:00:00", "2 Jan"],
])("%s %s formats %s as %s", (language, formatterName, date, expected) => {
  const formatters = createDateFormatters(language, i18n.getFixedT(language));

  expect(formatters[formatterName](date)).toBe(expected);
});
