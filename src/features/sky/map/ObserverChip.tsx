import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatUtcOffset } from '../../../core/astronomy/civilTime';
import { Chip } from '../../../ui/components/Chip';
import { useIsLargeText, useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { OBSERVER_ICONS } from '../../observer/ObserverBanner';
import { PlaceChooser } from '../../observer/PlaceChooser';
import { useObserverName } from '../../observer/useObserver';

interface ObserverChipProps {
  readonly observer: Observer;
  /** Determines the UTC offset. */
  readonly unixTimeMs: number;
}

/** The compact form of `ObserverBanner`, which leaves the centre of the map free. */
export function ObserverChip({ observer, unixTimeMs }: ObserverChipProps): ReactElement {
  const { t, formatter } = useLocalization();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const { source, timeZone } = observer;
  const name = useObserverName(observer);
  const description = source !== 'current' && t(`skyObjects.observer.${source}`, { name });
  const utcOffset = formatter.isolateText(formatUtcOffset(unixTimeMs, timeZone));
  return (
    <>
      {source !== 'current' && (
        <View style={[styles.row, !isLargeText && styles.withoutTouchPadding]}>
          <Chip
            tone="neutral"
            icon={OBSERVER_ICONS[source]}
            trailingIcon="chevron-down"
            label={`${isNarrow ? name : description} · ${utcOffset}`}
            accessibilityLabel={`${description}, ${utcOffset}`}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      )}
      {isChoosing && (
        <PlaceChooser
          purpose={observer.isPlanned ? 'planning' : 'position'}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  // The chip is lower than its touch target, whose padding would push a time bar over the centre.
  withoutTouchPadding: { marginTop: -10, marginBottom: -8 },
});
