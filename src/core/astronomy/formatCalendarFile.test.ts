import ICAL from 'ical.js';

import { formatCalendarFile } from './formatCalendarFile';

const ENTRY = {
  id: 'pass-1',
  title: 'Space Station',
  description: '',
  placeName: 'Paris',
  startTimeMs: Date.parse('2027-01-15T18:47:05.300+01:00'),
  endTimeMs: Date.parse('2027-01-15T18:52+01:00'),
  alarmLeadMinutes: 10,
};

function listLines(changes = {}) {
  return formatCalendarFile({ ...ENTRY, ...changes }, 0).split('\r\n');
}

test('writes the times in UTC', () => {
  expect(listLines()).toEqual(
    expect.arrayContaining(['DTSTART:20270115T174705Z', 'DTEND:20270115T175200Z']),
  );
});

test('sets the alarm before the start', () => {
  expect(listLines()).toEqual(expect.arrayContaining(['BEGIN:VALARM', 'TRIGGER:-PT10M']));
});

test('escapes the separators in a satellite name', () => {
  expect(listLines({ title: 'A;B,C\nEND:VEVENT' })).toContain('SUMMARY:A\\;B\\,C\\nEND:VEVENT');
});

test('a folded Arabic description reads back unchanged', () => {
  const description = 'محطة الفضاء الدولية '.repeat(9).trim();

  const calendar = ICAL.Component.fromString(listLines({ description }).join('\r\n'));

  expect(calendar.getFirstSubcomponent('vevent').getFirstPropertyValue('description')).toBe(
    description,
  );
});
