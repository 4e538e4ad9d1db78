import type { ReactElement } from 'react';

import {
  CALENDAR_MIME_TYPE,
  type CalendarEntry,
  formatCalendarFile,
} from '../../core/astronomy/formatCalendarFile';
import { shareFile } from '../../runtime/shareFile';
import { Button } from '../../ui/components/Button';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { formatObserverName, type Observer } from '../observer/model/Observer';

interface AddToCalendarButtonProps {
  readonly entry: Omit<CalendarEntry, 'placeName'>;
  readonly observer: Observer;
  readonly variant?: 'filled' | 'tonal';
}

/** Passes `entry` to the share sheet as an iCalendar file. */
export function AddToCalendarButton({
  entry,
  observer,
  variant = 'tonal',
}: AddToCalendarButtonProps): ReactElement {
  const { services } = useRuntime();
  const localization = useLocalization();
  const showFailure = useFailureToast();

  function shareEntry(): void {
    const placeName = formatObserverName(observer, localization);
    const content = formatCalendarFile({ ...entry, placeName }, services.clock.getUnixTimeMs());
    shareFile(services, {
      baseName: entry.title,
      extension: 'ics',
      mimeType: CALENDAR_MIME_TYPE,
      content,
    }).catch(showFailure);
  }

  return (
    <Button
      variant={variant}
      icon="calendar-plus"
      label={localization.t('sky.addToCalendar')}
      onPress={shareEntry}
    />
  );
}
