import type { ReactElement } from 'react';

import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../core/units/time';
import { ButtonRow } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AddToCalendarButton } from '../AddToCalendarButton';
import { formatSkyObjectName } from '../model/skyNames';
import type { SkyViewProps } from '../ObserverGate';
import { ShowOnMapButton } from '../ShowOnMapButton';
import { usePassPathText } from './PassRow';

/** Before this, the satellite's current position says nothing about where the pass will be. */
const GUIDANCE_LEAD_MINUTES = 10;

interface PassActionsProps extends SkyViewProps {
  readonly pass: SatellitePass;
  /** Closes the sheet that contains the buttons, if there is one. */
  readonly onDismiss?: () => void;
}

export function PassActions({ pass, observer, nowMs, onDismiss }: PassActionsProps): ReactElement {
  const localization = useLocalization();
  const pathText = usePassPathText(pass, observer);
  const { satellite, start, peak, end } = pass;
  const name = formatSkyObjectName(satellite, localization);
  const canGuide =
    !observer.isPlanned && start.timeMs - nowMs <= GUIDANCE_LEAD_MINUTES * MS_PER_MINUTE;
  const entry = {
    id: `${satellite.id}-${Math.round(peak.timeMs / MS_PER_HOUR)}`,
    title: name,
    description: `${name}: ${pathText}`,
    startTimeMs: start.timeMs,
    endTimeMs: end.timeMs,
    alarmLeadMinutes: GUIDANCE_LEAD_MINUTES,
  };
  return (
    <ButtonRow>
      <AddToCalendarButton entry={entry} onDismiss={onDismiss} observer={observer} />
      <ShowOnMapButton
        objectId={satellite.id}
        unixTimeMs={canGuide ? undefined : peak.timeMs}
        onDismiss={onDismiss}
      />
    </ButtonRow>
  );
}
