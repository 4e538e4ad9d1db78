import type { ReactElement } from 'react';

import { findSkyObject } from '../../../core/astronomy/catalog/findSkyObject';
import { formatSkyObjectName } from '../../../runtime/sky/skyNames';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';

export function SkyObjectScreen({ route }: StackScreenProps<'SkyObject'>): ReactElement {
  const localization = useLocalization();
  const object = findSkyObject(route.params.objectId, []);
  return (
    <Screen>
      <AppBar title={object ? formatSkyObjectName(object, localization) : undefined} />
    </Screen>
  );
}
