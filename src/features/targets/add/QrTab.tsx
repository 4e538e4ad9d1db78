import { type ReactElement, useState } from 'react';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { QrScanner } from '../../../ui/qr/QrScanner';
import { describeLocationError } from '../locationTexts';
import { type LocationTextError, resolveLocationText } from '../model/resolveLocationText';
import { suggestPlaceName } from './ChosenPlace';
import { routeLocationText, type SourceTabProps } from './useSourceInputs';

export function QrTab({ inputs, changeInputs, choosePlace }: SourceTabProps): ReactElement {
  const localization = useLocalization();
  const { t, language } = localization;
  const { position } = usePositionState();
  const [scanError, setScanError] = useState<LocationTextError | null>(null);

  function handleScan(text: string): void {
    const result = resolveLocationText(text, position, language);
    if ('location' in result) {
      const { location } = result;
      choosePlace('qr', {
        ...location,
        name: location.name ?? suggestPlaceName(location, localization),
      });
    } else if (result.error === 'ambiguous' || result.error === 'needs_geocoding') {
      changeInputs(routeLocationText(text, inputs.noteText));
    } else {
      setScanError(result);
    }
  }

  return (
    <QrScanner
      onScan={handleScan}
      error={
        scanError && {
          title: t('targets.qr.noLocation'),
          message:
            scanError.error === 'no_location'
              ? t('targets.qr.tryAnother')
              : describeLocationError(scanError, localization),
        }
      }
    />
  );
}
