import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/progressIndicators';
import { useHasLoadingDelayElapsed } from '../../hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../../hooks/useLocalization';
import { useRuntime } from '../../hooks/useRuntime';
import { Dial } from './Dial';
import type { DialPartProps } from './dialGeometry';
import { DialTicks } from './DialTicks';

/** Larger text does not fit the face. */
const MAXIMUM_FONT_SCALE = 1.2;

/** Replaces the dial while there is no heading. It has no letters or index, so it cannot be read. */
export function InactiveDial({ radius }: DialPartProps): ReactElement {
  const { t } = useLocalization();
  const hasMagnetometer = useRuntime().services.motionSensors.hasSensor('magnetometer');
  const hasDelayElapsed = useHasLoadingDelayElapsed();
  const reason = hasMagnetometer ? 'starting' : 'unsupported';
  return (
    <Dial radius={radius}>
      <DialTicks radius={radius} isDimmed />
      {(hasDelayElapsed || !hasMagnetometer) && (
        <View accessible style={[styles.message, { width: 1.2 * radius }]}>
          {hasMagnetometer ? (
            <Spinner size={32} />
          ) : (
            <Icon name="compass-off-outline" size={36} color="onSurfaceVariant" />
          )}
          <AppText
            variant="titleMedium"
            align="center"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={styles.title}
          >
            {t(`compass.dial.${reason}.title`)}
          </AppText>
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          >
            {t(`compass.dial.${reason}.message`)}
          </AppText>
        </View>
      )}
    </Dial>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', paddingBottom: 16 },
  title: { marginTop: 10, marginBottom: 2 },
});
