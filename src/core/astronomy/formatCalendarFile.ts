import ICAL from 'ical.js';

import type { TimeInterval } from './timeSearch';

export const CALENDAR_MIME_TYPE = 'text/calendar';

export interface CalendarEntry extends TimeInterval {
  /** The same for each export of one event, so that a calendar does not add it twice. */
  readonly id: string;
  readonly title: string;
  readonly description: string;
  readonly placeName: string;
  readonly alarmLeadMinutes: number;
}

function formatUtcTime(unixTimeMs: number): string {
  return new Date(unixTimeMs).toISOString().replace(/\.\d+/, '');
}

/** An iCalendar file (RFC 5545) of one event with an alarm. Its components are jCal (RFC 7265). */
export function formatCalendarFile(entry: CalendarEntry, nowMs: number): string {
  const alarmProperties = [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', entry.title],
    ['trigger', {}, 'duration', `-PT${entry.alarmLeadMinutes}M`],
  ];
  const eventProperties = [
    ['uid', {}, 'text', `${entry.id}@offline-navigation-toolkit`],
    ['dtstamp', {}, 'date-time', formatUtcTime(nowMs)],
    ['dtstart', {}, 'date-time', formatUtcTime(entry.startTimeMs)],
    ['dtend', {}, 'date-time', formatUtcTime(entry.endTimeMs)],
    ['summary', {}, 'text', entry.title],
    ['description', {}, 'text', entry.description],
    ['location', {}, 'text', entry.placeName],
  ];
  const calendarProperties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Offline Navigation Toolkit//Sky//EN'],
  ];
  const event = ['vevent', eventProperties, [['valarm', alarmProperties, []]]];
  return ICAL.stringify(['vcalendar', calendarProperties, [event]]);
}
