import { type ReactElement, useEffect } from 'react';

import { formatClockTime } from '../browser/formatClockTime';
import type { Simulator } from '../simulator/Simulator';
import { formatIdentifier } from './formatIdentifier';

const VISIBLE_EVENT_COUNT = 50;
/** Open for the app's whole life, so they are not listed. */
const PERMANENT_RESOURCES = [
  'appLifecycle',
  'connectivity',
  'database',
  'fileStorage',
  'locationSwitch',
  'watchConnection',
  'watchMessages',
];

export function EventFeed({ simulator }: { simulator: Simulator }): ReactElement {
  const { timeZone } = simulator.getState();
  const events = simulator.getEvents();
  const newestEvents = events.slice(-VISIBLE_EVENT_COUNT).reverse();
  const resourceNames = [...new Set(simulator.getActiveResources())].filter(
    (name) => !PERMANENT_RESOURCES.includes(name),
  );

  const clipboardEvent = events.findLast(({ type }) => type === 'clipboardWrite');
  useEffect(() => {
    if (clipboardEvent) {
      navigator.clipboard.writeText(clipboardEvent.detail).catch(console.warn);
    }
  }, [clipboardEvent]);

  return (
    <section className="card event-feed">
      <header>
        <h2>Events</h2>
        <ul aria-label="Active resources">
          {resourceNames.map((name) => (
            <li key={name}>{formatIdentifier(name)}</li>
          ))}
        </ul>
      </header>
      <ol aria-label="Events" tabIndex={0}>
        {newestEvents.map(({ type, detail, unixTimeMs }, index) => (
          <li key={events.length - index}>
            <time>{formatClockTime(unixTimeMs, timeZone)}</time>
            <b>{formatIdentifier(type)}</b>
            <bdi>{detail}</bdi>
          </li>
        ))}
      </ol>
      {events.length === 0 && (
        <p className="hint">Haptics, screen-reader announcements and shares appear here.</p>
      )}
    </section>
  );
}
