import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LatLon } from '../../core/geodesy/LatLon';
import { KAABA_POSITION } from '../../core/geodesy/qibla';
import { canConfirmQibla, listQiblaLinePoints } from '../../core/guidance/qiblaGuidance';
import type { MapPolyline } from '../../core/map/overlays';
import type { MapMarker } from '../../services/media/MapRenderer';
import { AppText } from '../../ui/components/AppText';
import { IconButton } from '../../ui/components/IconButton';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { MapCanvas } from '../map/canvas/MapCanvas';
import { KaabaPicture } from './KaabaPicture';
import type { QiblaGuidance } from './useQiblaGuidance';

const LINE_WIDTH_DP = 5;
/** Close enough to show the walls of buildings. */
const STREET_ZOOM = 17;
const KAABA_MARKER = { id: 'kaaba', position: KAABA_POSITION, content: <KaabaPicture size={44} /> };

interface QiblaMapProps {
  readonly guidance: QiblaGuidance;
  readonly onShowCompass: () => void;
}

/** The Qibla as a line on a north-up map, which needs no compass. */
export function QiblaMap({ guidance, onShowCompass }: QiblaMapProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const {
    origin: { lat, lon },
    qibla,
    place,
    bearingDeg,
    northRef,
  } = guidance;
  const fitPoints = useMemo((): LatLon[] => [{ lat, lon }], [lat, lon]);
  const pattern = canConfirmQibla(qibla, 0) ? 'solid' : 'dotted';
  const polylines = useMemo(
    (): MapPolyline[] => [
      {
        points: listQiblaLinePoints({ lat, lon }),
        pattern,
        color: colors.primary,
        widthDp: LINE_WIDTH_DP,
      },
    ],
    [lat, lon, pattern, colors],
  );
  const markers: MapMarker[] = [{ ...KAABA_MARKER, label: t('qibla.title') }];
  if (place) {
    // A chosen place has no position marker, so the line needs a start of its own.
    const content = <View style={[styles.origin, { backgroundColor: colors.primary }]} />;
    markers.push({ id: 'origin', position: { lat, lon }, label: place.name, content });
  }
  const sentences = [
    t(pattern === 'solid' ? 'qibla.map.hint' : 'qibla.unconfirmed.message'),
    place && t('qibla.place.last', { name: place.name, age: formatter.formatAge(place.ageMs) }),
  ];
  return (
    <>
      <MapCanvas
        polylines={polylines}
        markers={markers}
        fitPoints={fitPoints}
        maximumFitZoom={STREET_ZOOM}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.caption}
        contentContainerStyle={styles.row}
      >
        <View style={styles.texts}>
          <AppText variant="titleMedium">
            {t(`qibla.spokenBearing.${northRef}`, {
              bearing: formatter.formatBearing(bearingDeg).text,
            })}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {sentences.filter(Boolean).join(' ')}
          </AppText>
        </View>
        <IconButton
          variant="tonal"
          icon="compass-outline"
          label={t('qibla.map.close')}
          onPress={onShowCompass}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, maxHeight: '35%' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  origin: { width: 16, height: 16, borderRadius: 8 },
  texts: { flex: 1, gap: 2 },
});
