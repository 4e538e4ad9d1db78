import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDisplayTimeMs, type SkyEvent } from '../../../core/astronomy/events/SkyEvent';
import { computeMoonPhase } from '../../../core/astronomy/moonPhase';
import { getBody } from '../../../core/astronomy/SkyObject';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { MoonPicture } from '../moon/MoonPicture';
import { NightSkyCard, StarBackdrop } from '../NightSkyCard';
import { Skyline, SKYLINE_HEIGHT } from '../SkyStill';
import { formatEventVisibility } from './describeEvent';
import { EventGlyph } from './EventGlyph';

interface EventPictureProps {
  readonly event: SkyEvent;
  readonly latitudeDeg: number;
}

function EventPicture({ event, latitudeDeg }: EventPictureProps): ReactElement {
  if (event.kind !== 'conjunction' || event.bodyIds[0] !== 'moon') {
    return <EventGlyph event={event} latitudeDeg={latitudeDeg} size={132} />;
  }
  const timeMs = getDisplayTimeMs(event);
  return (
    <View style={styles.pair}>
      <MoonPicture phase={computeMoonPhase(timeMs)} latitudeDeg={latitudeDeg} size={84} />
      <View style={styles.planet}>
        <SkyObjectGlyph
          object={getBody(event.bodyIds[1])}
          unixTimeMs={timeMs}
          latitudeDeg={latitudeDeg}
          size={32}
        />
      </View>
    </View>
  );
}

interface EventCardProps extends PropsWithChildren, EventPictureProps {
  readonly onPress?: () => void;
  /** A button on the ground below the sky. */
  readonly action?: ReactNode;
}

/** A picture of `event` beside `children` and its visibility. */
export function EventCard({
  event,
  latitudeDeg,
  onPress,
  action,
  children,
}: EventCardProps): ReactElement {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[styles.content, Boolean(action) && styles.aboveSkyline]}>
      <View style={styles.texts}>
        {children}
        <View style={styles.visibility}>
          <Icon name={event.viewing ? 'eye-outline' : 'eye-off-outline'} size={16} />
          <AppText variant="labelMedium" style={styles.visibilityText}>
            {formatEventVisibility(event, t)}
          </AppText>
        </View>
      </View>
      {!isLargeText && (
        <StarBackdrop>
          <EventPicture event={event} latitudeDeg={latitudeDeg} />
        </StarBackdrop>
      )}
    </View>
  );
  return (
    <NightSkyCard>
      <View>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
        {action && <Skyline />}
      </View>
      {action && <Card style={styles.ground}>{action}</Card>}
    </NightSkyCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', paddingStart: 16, paddingEnd: 8 },
  texts: { flex: 1, paddingVertical: 14, gap: 4 },
  visibility: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  visibilityText: { flex: 1 },
  aboveSkyline: { paddingBottom: SKYLINE_HEIGHT - 12 },
  ground: { borderRadius: 0, borderWidth: 0, padding: 12, paddingTop: 4 },
  pair: { width: 112 },
  planet: { alignSelf: 'flex-end' },
});
