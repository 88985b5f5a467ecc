import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isSameYear } from "date-fns/isSameYear";
import { bn } from "date-fns/locale/bn";
import { enUS } from "date-fns/locale/en-US";
import { parseISO } from "date-fns/parseISO";

import { DICTIONARIES, type Language } from "@/constants/i18n";
import { groupDigits, localizeDigits } from "@/utils/numbers";

/** An ISO 8601 date or timestamp, epoch milliseconds, or a Date. */
export type DateInput = string | number | Date;

const SAME_LOCATION_RADIUS_M = 15;
const DATE_LOCALES = { en: enUS, bn };
const MAX_RELATIVE_AGE_DAYS = 30;

/** `parseISO` reads a date without a time as local midnight; `new Date` would read it as UTC. */
function toDate(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

/** The local calendar day, as the API takes it: "2027-01-10". */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** Formatting is done in code because Hermes' `Intl` output varies with the OS version. */
export function createFormatter(language: Language) {
  const { units } = DICTIONARIES[language];

  function formatDigits(value: string | number): string {
    return localizeDigits(value, language);
  }

  function formatNumber(value: number): string {
    return formatDigits(groupDigits(String(value)));
  }

  /** `percent` is in 0..100; the result has at most one decimal place. */
  function formatPercent(percent: number | string): string {
    return `${formatNumber(Math.round(Number(percent) * 10) / 10)}%`;
  }

  /** `amount` is a decimal string, and is never converted to a float. Zero paisa are omitted. */
  function formatTaka(amount: string): string {
    const [taka = "0", fraction = ""] = amount.replace("-", "").split(".");
    const paisa = /[1-9]/.test(fraction) ? `.${fraction.padEnd(2, "0")}` : "";
    const sign = amount.startsWith("-") ? "−" : "";
    return `${sign}৳${formatDigits(groupDigits(taka) + paisa)}`;
  }

  function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM);
    if (roundedM < 1000) return `${formatNumber(roundedM)} ${units.meters}`;
    return `${formatNumber(Math.round(distanceM / 100) / 10)} ${units.kilometers}`;
  }

  /** The distance from the user, no more precise than a phone's GPS: in steps of 10 m. */
  function formatProximity(distanceM: number, formatAway = (distance: string) => distance) {
    if (distanceM < SAME_LOCATION_RADIUS_M) return units.rightHere;
    return formatAway(formatDistance(Math.round(distanceM / 10) * 10));
  }

  /** `pattern` is a date-fns format pattern. */
  function formatDatePattern(value: DateInput, pattern: string): string {
    return formatDigits(format(toDate(value), pattern, { locale: DATE_LOCALES[language] }));
  }

  /** "8 Jan", with the year if it is not the current one. */
  function formatDate(value: DateInput): string {
    return formatDatePattern(value, isSameYear(toDate(value), Date.now()) ? "d MMM" : "d MMM yyyy");
  }

  /** "10 January 2027". */
  function formatFullDate(value: DateInput): string {
    return formatDatePattern(value, "d MMMM yyyy");
  }

  function formatTime(value: DateInput): string {
    return formatDatePattern(value, "H:mm");
  }

  /** "Today, 8:40" or "8 Jan, 9:14". */
  function formatDateTime(value: DateInput): string {
    const isToday = differenceInCalendarDays(Date.now(), toDate(value)) === 0;
    return `${isToday ? units.today : formatDate(value)}, ${formatTime(value)}`;
  }

  /** "10 Jan 2027, 9:12", for evidence that must read the same on any day. */
  function formatTimestamp(value: DateInput): string {
    return formatDatePattern(value, "d MMM yyyy, H:mm");
  }

  function formatAge(value: DateInput): string {
    const minuteCount = differenceInMinutes(Date.now(), toDate(value));
    if (minuteCount < 1) return units.justNow;
    if (minuteCount < 60) return units.formatMinutesAgo(minuteCount);
    if (minuteCount < 24 * 60) return units.formatHoursAgo(Math.floor(minuteCount / 60));
    const dayCount = differenceInCalendarDays(Date.now(), toDate(value));
    if (dayCount <= 1) return units.yesterday;
    return dayCount <= MAX_RELATIVE_AGE_DAYS ? units.formatDaysAgo(dayCount) : formatDate(value);
  }

  /** Chooses between the two forms of an agency's text. The Bangla form can be empty. */
  function selectTranslation(english: string, bangla: string | null | undefined): string {
    return language === "bn" && bangla ? bangla : english;
  }

  return {
    formatAge,
    formatDate,
    formatDatePattern,
    formatDateTime,
    formatDigits,
    formatDistance,
    formatFullDate,
    formatNumber,
    formatPercent,
    formatProximity,
    formatTaka,
    formatTime,
    formatTimestamp,
    selectTranslation,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
