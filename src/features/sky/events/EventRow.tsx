import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayTimeMs, type SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import type { Observer } from '../../../runtime/sky/Observer';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useSkyFormatter } from '../useSkyFormatter';
import { formatEventSummary, formatEventTitle } from './describeEvent';
import { EventGlyph } from './EventGlyph';

interface EventRowProps {
  readonly event: SkyEvent;
  readonly observer: Observer;
  readonly onPress: () => void;
}

export function EventRow({ event, observer, onPress }: EventRowProps): ReactElement {
  const localization = useLocalization();
  const { formatDate, formatTime } = useSkyFormatter(observer);
  const timeMs = getDisplayTimeMs(event);
  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <AppText variant="titleLarge" script="latin">
            {formatDate(timeMs, { day: 'numeric' })}
          </AppText>
          <AppText variant="labelMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
            {formatDate(timeMs, { month: 'short' })}
          </AppText>
        </View>
      }
      title={formatEventTitle(event, localization.t)}
      subtitle={formatEventSummary(event, localization, formatTime)}
      trailing={<EventGlyph event={event} latitudeDeg={observer.lat} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
});
