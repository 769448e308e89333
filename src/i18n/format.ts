import dayjs from 'dayjs';
import {i18n, t} from 'i18n';

type DateInput = string | number | Date;

/** Formats a duration as `m:ss`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatDate(date: DateInput): string {
  return dayjs(date).format('D MMM YYYY');
}

export function formatRelativeTime(
  date: DateInput,
  now: DateInput = Date.now(),
): string {
  const elapsedMinutes = dayjs(now).diff(date, 'minute');
  if (elapsedMinutes < 1) {
    return t('common.justNow');
  }
  if (elapsedMinutes < 60) {
    return t('common.minutesAgo', {count: elapsedMinutes});
  }
  if (dayjs(now).isSame(date, 'day')) {
    return t('common.hoursAgo', {count: Math.floor(elapsedMinutes / 60)});
  }
  if (dayjs(now).subtract(1, 'day').isSame(date, 'day')) {
    return t('common.yesterday');
  }
  return formatDate(date);
}

export function formatByteCount(byteCount: number): string {
  return i18n.numberToHumanSize(byteCount);
}
