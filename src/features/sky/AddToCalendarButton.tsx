import { type ReactElement, useContext } from 'react';

import {
  CALENDAR_MIME_TYPE,
  type CalendarEntry,
  formatCalendarFile,
} from '../../core/astronomy/formatCalendarFile';
import { exportFile } from '../../runtime/exportFile';
import { Button, DenseButtonContext } from '../../ui/components/Button';
import { useFailureToast } from '../../ui/hooks/useFailureToast';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { dismissAndRun } from '../../ui/overlays/overlayState';
import { formatObserverName, type Observer } from '../observer/model/Observer';

interface AddToCalendarButtonProps {
  readonly entry: Omit<CalendarEntry, 'placeName'>;
  readonly observer: Observer;
  readonly variant?: 'filled' | 'tonal';
  /** Closes the sheet that contains the button, if there is one. */
  readonly onDismiss?: () => void;
}

/** Exports `entry` as an iCalendar file. */
export function AddToCalendarButton({
  entry,
  observer,
  variant = 'tonal',
  onDismiss,
}: AddToCalendarButtonProps): ReactElement {
  const runtime = useRuntime();
  const localization = useLocalization();
  const showFailure = useFailureToast();
  const isDense = useContext(DenseButtonContext);

  function exportEntry(): void {
    const placeName = formatObserverName(observer, localization);
    const content = formatCalendarFile(
      { ...entry, placeName },
      runtime.services.clock.getUnixTimeMs(),
    );
    exportFile(runtime, {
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
      label={localization.t(isDense ? 'sky.addToCalendarShort' : 'sky.addToCalendar')}
      onPress={() => (onDismiss ? dismissAndRun(onDismiss, exportEntry) : exportEntry())}
    />
  );
}
