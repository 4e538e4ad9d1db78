import type { ReactElement } from 'react';

import { CoordinateText } from '../../../ui/components/CoordinateText';
import { ListGroup } from '../../../ui/components/ListGroup';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { suggestPlaceName } from '../add/ChosenPlace';
import { describeLocality } from '../locationTexts';
import type { ResolvedLocation } from '../model/resolveLocationText';
import { PlaceRow } from '../PlaceRow';

/** A pasted table can have hundreds of positions; a file import is the way to add those. */
const MAXIMUM_ROW_COUNT = 8;

interface CandidateListProps {
  readonly candidates: readonly ResolvedLocation[];
  readonly onSelect: (candidate: ResolvedLocation) => void;
}

/** The positions that a text can mean, each with a known place nearby to tell them apart. */
export function CandidateList({ candidates, onSelect }: CandidateListProps): ReactElement {
  const localization = useLocalization();
  return (
    <ListGroup>
      {candidates.slice(0, MAXIMUM_ROW_COUNT).map((candidate, index) => (
        <PlaceRow
          key={index}
          icon="crosshairs-gps"
          position={candidate}
          title={<CoordinateText position={candidate} format="decimal" variant="titleMedium" />}
          subtitle={
            candidate.locality
              ? describeLocality(candidate.locality, localization.t)
              : suggestPlaceName(candidate, localization)
          }
          onPress={() => onSelect(candidate)}
        />
      ))}
    </ListGroup>
  );
}
