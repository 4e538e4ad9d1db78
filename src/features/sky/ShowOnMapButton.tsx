import type { ReactElement } from 'react';

import { Button } from '../../ui/components/Button';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../ui/navigation/routes';
import { dismissAndRun } from '../../ui/overlays/overlayState';

interface ShowOnMapButtonProps {
  readonly objectId: string;
  readonly unixTimeMs?: number;
  /** Closes the sheet that contains the button, if there is one. */
  readonly onDismiss?: () => void;
}

/** Opens the sky map at `unixTimeMs`, or without it starts guidance to the object. */
export function ShowOnMapButton({ onDismiss, ...params }: ShowOnMapButtonProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const isGuidance = params.unixTimeMs === undefined;
  const openMap = (): void => navigation.navigate('SkyMap', params, { pop: true });
  return (
    <Button
      icon={isGuidance ? 'target' : 'telescope'}
      label={t(isGuidance ? 'sky.detail.point' : 'sky.openMap')}
      onPress={() => (onDismiss ? dismissAndRun(onDismiss, openMap) : openMap())}
    />
  );
}
