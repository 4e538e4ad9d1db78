import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayTimeMs, type SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import { AppText } from '../../../ui/components/AppText';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Observer } from '../../observer/model/Observer';
import { useSkyFormatter } from '../useSkyFormatter';
import { formatEventSummary, formatEventTitle } from './describeEvent';
import { EventGlyph } from './EventGlyph';

/** The longest month fits, so that the titles align. Arabic does not abbreviate months. */
const DATE_WIDTHS = { latin: 36, arabic: 52 };

interface EventRowProps {
  readonly event: SkyEvent;
  readonly observer: Observer;
  readonly onPress: () => void;
}

export function EventRow({ event, observer, onPress }: EventRowProps): ReactElement {
  const localization = useLocalization();
  const { formatDate, formatTime } = useSkyFormatter(observer);
  const { script } = useAppTheme();
  const timeMs = getDisplayTimeMs(event);
  return (
    <ListRow
      leading={
        <View style={[styles.date, { minWidth: DATE_WIDTHS[script] }]}>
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
  date: { alignItems: 'center' },
});
