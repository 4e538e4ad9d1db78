import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { findMoonPhaseName } from '../../../core/astronomy/moonCalendar';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { Localization } from '../../../i18n/Localization';
import { AppText } from '../../../ui/components/AppText';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { PALETTES } from '../../../ui/theme/colors';
import { DarkThemeScope } from '../../../ui/theme/DarkThemeScope';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { StarField } from '../glyphs/DeepSkyShape';
import { type Photograph, PHOTOGRAPHS } from '../glyphs/photographs';
import { SceneImage } from '../glyphs/SceneImage';
import { SkyObjectShape } from '../glyphs/SkyObjectGlyph';
import { formatSkyObjectName, formatSkyObjectType } from '../model/skyNames';
import type { SkyViewProps } from '../ObserverGate';

const SPACE_COLOR = PALETTES.dark.background;
/** Fractions of the window's height. */
const PICTURE_HEIGHT_FRACTIONS = { photograph: 0.33, body: 0.25, symbol: 0.17 };
/** The height of the largest `SkyObjectShape`, in its own units. */
const SHAPE_HEIGHT = 38;
const RINGED_SHAPE_HEIGHT = 27;

interface ObjectHeaderProps extends SkyViewProps {
  readonly object: SkyObject;
}

function formatSubtitle(
  { object, observer, nowMs }: ObjectHeaderProps,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  if (object.id === 'moon') {
    return t(`skyObjects.phases.${findMoonPhaseName(nowMs, observer.timeZone)}`);
  }
  const type = formatSkyObjectType(object, localization);
  const photograph = PHOTOGRAPHS[object.id];
  return photograph
    ? `${type} · ${t('sky.detail.lightYears', { value: formatter.formatNumber(photograph.distanceLightYears) })}`
    : type;
}

function ObjectPicture({ object, observer, nowMs }: ObjectHeaderProps): ReactElement {
  const { width, height: windowHeight } = useWindowDimensions();
  const fadeId = useId();
  const photograph = PHOTOGRAPHS[object.id];
  const drawingKind = object.kind === 'body' || object.kind === 'constellation' ? 'body' : 'symbol';
  const height = Math.round(
    windowHeight * PICTURE_HEIGHT_FRACTIONS[photograph ? 'photograph' : drawingKind],
  );
  const scale = height / (object.id === 'saturn' ? RINGED_SHAPE_HEIGHT : SHAPE_HEIGHT);
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {photograph ? (
        <>
          <Defs>
            <LinearGradient id={fadeId} x2="0" y2="1">
              <Stop offset={0} stopColor={SPACE_COLOR} />
              <Stop offset={0.12} stopColor={SPACE_COLOR} stopOpacity={0} />
              <Stop offset={0.8} stopColor={SPACE_COLOR} stopOpacity={0} />
              <Stop offset={1} stopColor={SPACE_COLOR} />
            </LinearGradient>
          </Defs>
          <SceneImage asset={photograph.asset} radius={width / 2} />
          <Rect
            x={-width / 2}
            y={-height / 2}
            width={width}
            height={height}
            fill={`url(#${fadeId})`}
          />
        </>
      ) : (
        <>
          <G opacity={0.4}>
            <StarField starCount={48} fieldRadius={0.6 * width} starRadius={0.9} />
          </G>
          <G transform={`scale(${scale})`}>
            <SkyObjectShape object={object} unixTimeMs={nowMs} latitudeDeg={observer.lat} />
          </G>
        </>
      )}
    </Svg>
  );
}

/** The picture and name of an object, from edge to edge of a `ScreenContent`. */
export function ObjectHeader(props: ObjectHeaderProps): ReactElement {
  const localization = useLocalization();
  return (
    <DarkThemeScope isFullScreen={false}>
      <View style={styles.header}>
        <View aria-hidden>
          <ObjectPicture {...props} />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="headlineMedium">
            {formatSkyObjectName(props.object, localization)}
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {formatSubtitle(props, localization)}
          </AppText>
        </View>
      </View>
    </DarkThemeScope>
  );
}

export function PhotographCredit({
  author,
  license,
}: Pick<Photograph, 'author' | 'license'>): ReactElement {
  const { t, formatter } = useLocalization();
  return (
    <AppText variant="labelMedium" weight={400} color="onSurfaceVariant" style={styles.credit}>
      {t('sky.detail.credit', {
        author: formatter.isolateText(author),
        license:
          license === null ? t('settings.about.publicDomain') : formatter.isolateText(license),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SCREEN_MARGIN, backgroundColor: SPACE_COLOR },
  texts: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  credit: { paddingHorizontal: 4, paddingTop: 12 },
});
