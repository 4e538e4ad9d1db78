import { type ReactElement, useMemo } from 'react';

import { CoordinateText } from '../../../ui/components/CoordinateText';
import { ListGroup } from '../../../ui/components/ListGroup';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { describeNearestPlace, listDerivationTexts } from '../locationTexts';
import type { ResolvedLocation } from '../model/resolveLocationText';
import { PlaceRow } from '../PlaceRow';

/** A pasted table can have hundreds of positions; a file import is the way to add those. */
const MAXIMUM_ROW_COUNT = 8;

interface CandidateListProps {
  readonly candidates: readonly ResolvedLocation[];
  readonly onSelect: (candidate: ResolvedLocation) => void;
}

interface CandidateRowProps {
  readonly candidate: ResolvedLocation;
  readonly onPress: () => void;
}

function CandidateRow({ candidate, onPress }: CandidateRowProps): ReactElement {
  const localization = useLocalization();
  const { lat, lon, isMapCenter } = candidate;
  const nearestPlaceText = useMemo(
    () => describeNearestPlace({ lat, lon }, localization),
    [lat, lon, localization],
  );
  const subtitleLines = [
    ...(isMapCenter ? [localization.t('targets.coordinates.mapCenter')] : []),
    nearestPlaceText,
    ...listDerivationTexts(candidate, localization),
  ];
  return (
    <PlaceRow
      icon={isMapCenter ? 'image-filter-center-focus' : 'crosshairs-gps'}
      position={candidate}
      title={<CoordinateText position={candidate} format="decimal" variant="titleMedium" />}
      subtitle={subtitleLines.join('\n')}
      onPress={onPress}
    />
  );
}

/** The positions that a text can mean, each with a known place nearby to tell them apart. */
export function CandidateList({ candidates, onSelect }: CandidateListProps): ReactElement {
  return (
    <ListGroup>
      {candidates.slice(0, MAXIMUM_ROW_COUNT).map((candidate, index) => (
        <CandidateRow key={index} candidate={candidate} onPress={() => onSelect(candidate)} />
      ))}
    </ListGroup>
  );
}
