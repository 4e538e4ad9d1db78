import type { ReactElement } from 'react';

import { Button } from '../../ui/components/Button';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { dismissAndRun } from '../../ui/overlays/overlayState';

interface ShowOnMapButtonProps {
  readonly objectId: string;
  readonly unixTimeMs?: number;
  /** Closes the sheet that contains the button. */
  readonly onDismiss: () => void;
}

/** Opens the sky map at `unixTimeMs`, or without it starts guidance to the object. */
export function ShowOnMapButton({ onDismiss, ...params }: ShowOnMapButtonProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isGuidance = params.unixTimeMs === undefined;
  return (
    <Button
      icon={isGuidance ? 'target' : 'telescope'}
      label={t(isGuidance ? 'sky.detail.point' : 'sky.showOnMap')}
      onPress={() =>
        dismissAndRun(onDismiss, () => navigation.navigate('SkyMap', params, { pop: true }))
      }
    />
  );
}
