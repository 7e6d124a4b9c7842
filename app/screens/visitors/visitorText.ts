import type { Visitor, VisitorView } from '../../api/generated';
import { visitorStatusAppearances, type StatusAppearance } from '../../components';
import { formatDate, type Formatter } from '../../utils/format';

export function getStatusAppearance({ status, overstay }: Visitor): StatusAppearance {
  if (!overstay) return visitorStatusAppearances[status];
  return { label: 'Overstay', tone: status === 'checkedIn' ? 'danger' : 'neutral' };
}

export function getSectionTitle(visitor: Visitor, view: VisitorView, formatter: Formatter): string {
  if (view === 'upcoming' && isFinished(visitor)) return 'Not going ahead';
  if (view === 'upcoming' || view === 'past') {
    return formatter.formatRelativeDate(formatter.getDate(visitor.windowStart));
  }
  if (visitor.status === 'checkedIn') return 'Inside now';
  return isFinished(visitor) ? 'Finished' : 'Expected';
}

function isFinished({ status }: Visitor): boolean {
  return status !== 'pending' && status !== 'approved' && status !== 'checkedIn';
}

/** The time that matters in a list: when the visitor is expected, came, is due out or left. */
export function formatVisitTime(visitor: Visitor, formatter: Formatter): string {
  const { windowStart, windowEnd, inAt, outAt } = visitor;
  const { getDate, getToday, formatTime, formatDateTime } = formatter;
  const impliedDate = visitor.status === 'checkedIn' ? getToday() : getDate(windowStart);
  const formatInstant = (instant: string): string =>
    getDate(instant) === impliedDate ? formatTime(instant) : formatDateTime(instant);

  if (outAt) return `Left ${formatInstant(outAt)}`;
  if (visitor.overstay) return `Overstay since ${formatInstant(windowEnd)}`;
  if (inAt) return `Checked in ${formatInstant(inAt)}`;
  return getDate(windowEnd) === impliedDate
    ? formatter.formatTimeRange(windowStart, windowEnd)
    : formatter.formatDateTimeRange(windowStart, windowEnd);
}

/** Has an absolute date, because the visitor may read the message on another day. */
export function buildPassMessage(
  visitor: Visitor,
  organizationName: string,
  { getDate, formatTime }: Formatter,
): string {
  const { name, siteName, windowStart, passCode, passUrl } = visitor;
  const startText = `${formatDate(getDate(windowStart))} at ${formatTime(windowStart)}`;
  return [
    `Hello ${name}, here is your visitor pass for ${organizationName}.`,
    // A no-break space is outside the GSM alphabet, and would double the size of an SMS.
    `${siteName}, ${startText.replaceAll('\u00a0', ' ')}`,
    `Show it at the gate, or give the code ${passCode}.`,
    passUrl,
  ].join('\n');
}
