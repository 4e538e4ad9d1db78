import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { findConstellation } from '../../../../core/astronomy/appearance';
import type { SkyObject } from '../../../../core/astronomy/SkyObject';
import type { Localization } from '../../../../i18n/Localization';
import { IconButton } from '../../../../ui/components/IconButton';
import { useLiveReading } from '../../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { SkyObjectGlyph } from '../../glyphs/SkyObjectGlyph';
import { formatSkyObjectName, formatSkyObjectType } from '../../model/skyNames';
import type { SkyViewProps } from '../../ObserverGate';
import type { TrackedObject } from '../useTrackedObject';
import { GuidanceHeading } from './GuidanceHeading';
import { ObjectReadings } from './ObjectReadings';
import { EMBLEM_SIZE, PanelHeading } from './PanelHeading';

/** "Planet · Leo". */
function describeObject(object: SkyObject, nowMs: number, localization: Localization): string {
  const type = formatSkyObjectType(object, localization);
  const constellation = findConstellation(object, nowMs);
  return constellation ? `${type} · ${formatSkyObjectName(constellation, localization)}` : type;
}

interface ObjectPanelProps extends SkyViewProps {
  readonly trackedObject: TrackedObject;
  readonly isCompassUnreliable: boolean;
  readonly onGuide: (object: SkyObject) => void;
  readonly onClose: () => void;
}

export function ObjectPanel({
  trackedObject,
  observer,
  nowMs,
  isCompassUnreliable,
  onGuide,
  onClose,
}: ObjectPanelProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { object, position, state } = trackedObject;
  const aim = useLiveReading(
    trackedObject.aim,
    (value) => value && { ...value, separationDeg: Math.round(value.separationDeg) },
  );
  const description = useMemo(
    () => describeObject(object, nowMs, localization),
    [object, nowMs, localization],
  );
  return (
    <>
      <View style={styles.heading}>
        {aim && position ? (
          <GuidanceHeading
            object={object}
            aim={aim}
            description={description}
            isBelowHorizon={Math.round(position.altitudeDeg) < 0}
            isCompassUnreliable={isCompassUnreliable}
          />
        ) : (
          <PanelHeading
            objectId={object.id}
            title={formatSkyObjectName(object, localization)}
            subtitle={position ? description : t('skyMap.expiredElements')}
          >
            <SkyObjectGlyph
              object={object}
              unixTimeMs={nowMs}
              latitudeDeg={observer.lat}
              size={EMBLEM_SIZE}
            />
          </PanelHeading>
        )}
        {state === 'identified' && (
          <IconButton
            icon="target"
            color="primary"
            label={t('skyMap.guide')}
            onPress={() => onGuide(object)}
          />
        )}
        <IconButton icon="close" label={t('skyMap.clearSelection')} onPress={onClose} />
      </View>
      {position && (
        <>
          <Divider bold style={styles.divider} />
          <ObjectReadings object={object} position={position} observer={observer} nowMs={nowMs} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  divider: { marginVertical: 12, marginHorizontal: 4 },
});
