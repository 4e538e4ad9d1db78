import type { ReactElement } from 'react';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import { classifyPosition } from '../../../core/guidance/certainty';
import type { Position } from '../../../runtime/position/PositionState';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useAgeMs } from '../../../ui/hooks/clockHooks';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import { describePosition } from '../model/describePosition';

interface PositionSheetProps {
  readonly position: Position;
  readonly isCurrent: boolean;
  readonly onDismiss: () => void;
}

/** Copy and Share close the sheet, because it would cover their toasts. */
export function PositionSheet({
  position,
  isCurrent,
  onDismiss,
}: PositionSheetProps): ReactElement {
  const { feedback, services } = useRuntime();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const showFailure = useFailureToast();
  const ageMs = useAgeMs(position.timestampMs);
  const coordinates = formatCoordinates(position, useSettings().coordinateFormat);
  const { accuracyM, altitudeM } = position;

  function formatReport(): string {
    const { clock } = services;
    const fixUnixTimeMs = clock.getUnixTimeMs() - clock.getMonotonicTimeMs() + position.timestampMs;
    return describePosition(
      { position, coordinateText: coordinates, isCurrent, fixUnixTimeMs },
      localization,
    );
  }

  function copyCoordinates(): void {
    const isExact = classifyPosition(accuracyM, isCurrent) === 'exact';
    services.clipboard.writeText(isExact ? coordinates : formatReport());
    onDismiss();
    feedback.showToast({ message: t('common.copied') });
  }

  function shareCoordinates(): void {
    // iOS presents the share sheet from this modal, so the modal stays open until that closes.
    services.shareSheet.shareText(formatReport()).finally(onDismiss).catch(showFailure);
  }

  return (
    <BottomSheet
      title={t(isCurrent ? 'compass.position.title' : 'compass.position.lastTitle')}
      onDismiss={onDismiss}
    >
      <CoordinateText
        position={position}
        variant="headlineMedium"
        weight={400}
        align="center"
        color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
        selectable
      />
      <ListGroup>
        <ReadingRow
          label={t('compass.position.accuracy')}
          value={formatter.formatAccuracy(accuracyM)}
        />
        <ReadingRow
          label={t('compass.readings.altitude')}
          value={altitudeM === null ? null : formatter.formatLength(altitudeM)}
        />
        <ReadingRow label={t('compass.position.updated')} value={formatter.formatAge(ageMs)} />
      </ListGroup>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('common.actions.copy')}
          onPress={copyCoordinates}
        />
        <Button icon="share-variant" label={t('common.actions.share')} onPress={shareCoordinates} />
      </ButtonRow>
    </BottomSheet>
  );
}
