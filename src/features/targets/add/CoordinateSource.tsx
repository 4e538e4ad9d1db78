import type { ReactElement } from 'react';

import type { TargetColour } from '../../../store/targets';
import { Button } from '../../../ui/components/Button';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { CoordinateField } from '../form/CoordinateField';
import { LocationPreview } from '../form/LocationPreview';
import type { LocationTextResult } from '../model/resolveLocationText';
import { routeAddress, type SourceTabProps } from './useSourceInputs';

interface CoordinateSourceProps extends SourceTabProps {
  readonly result: LocationTextResult;
  readonly colour: TargetColour;
}

/** The part of the Coordinates tab above the shared fields. */
export function CoordinateSource({
  inputs,
  changeInputs,
  result,
  colour,
}: CoordinateSourceProps): ReactElement {
  const { t } = useLocalization();
  const error = 'error' in result ? result : null;
  const canSearch = error?.query !== undefined;

  function searchAddress(): void {
    const address = error?.shortPlusCode ? inputs.coordinateText : (error?.query ?? '');
    changeInputs(routeAddress(address, inputs.noteText));
  }

  return (
    <>
      <CoordinateField
        text={inputs.coordinateText}
        result={result}
        onChangeText={(coordinateText) => changeInputs({ coordinateText })}
      />
      {canSearch && (
        <Button
          variant="tonal"
          icon="magnify"
          label={t('targets.coordinates.search')}
          onPress={searchAddress}
        />
      )}
      {!canSearch && !error?.candidates && (
        <LocationPreview location={'location' in result ? result.location : null} colour={colour} />
      )}
    </>
  );
}
