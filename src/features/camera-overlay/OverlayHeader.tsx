import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type CompassObservable,
  selectHeadingDeg,
} from '../../runtime/orientation/observeCompassState';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLiveReading } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useSettings } from '../../ui/hooks/useSettings';
import { AppBar } from '../../ui/layout/AppBar';
import { AccuracyChip } from '../../ui/orientation/AccuracyChip';
import { HeadingTape } from './HeadingTape';

export function OverlayHeader({ compass }: { readonly compass: CompassObservable }): ReactElement {
  const { t, formatter } = useLocalization();
  const { northRef } = useSettings();
  const heading = useLiveReading(
    compass,
    (state) => state && formatter.formatBearing(selectHeadingDeg(state, northRef)),
  );
  // Large text has no room for the compass point beside the chip.
  const title = useIsLargeText() ? heading?.value : heading?.text;
  return (
    <>
      <AppBar title={title ?? t('cameraOverlay.title')} navigationIcon="close">
        <View style={styles.chip}>
          <AccuracyChip compass={compass} />
        </View>
      </AppBar>
      {heading !== null && <HeadingTape compass={compass} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '60%', marginEnd: 12 },
});
