import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Stop } from 'react-native-svg';

import {
  getDisplayTimeMs,
  type LunarEclipse,
  type SkyEvent,
  type SolarEclipse,
} from '../../../core/astronomy/events/SkyEvent';
import { getBody } from '../../../core/astronomy/SkyObject';
import { Glow } from '../glyphs/Glow';
import {
  BODY_COLORS,
  NIGHT_SKY_COLOR,
  STARLIGHT_COLOR,
  useSceneColor,
} from '../glyphs/glyphColors';
import { GlyphFrame } from '../glyphs/GlyphFrame';
import { FULL_PHASE } from '../glyphs/MoonShape';
import { SkyObjectShape } from '../glyphs/SkyObjectGlyph';
import { MoonSphere } from '../moon/MoonPicture';
import { MeteorShowerShape } from './MeteorShowerShape';

const DISC_RADIUS = 14;
/** For an eclipse that the observer does not see. */
const TYPICAL_MOON_DISCS = {
  partial: { right: 0.55, up: 0.45, radius: 1 },
  annular: { right: 0, up: 0, radius: 0.84 },
};
/** The tint of the limb that is deepest in the shadow, and of the opposite one. */
const LUNAR_ECLIPSE_TINTS = {
  penumbral: [
    { color: '#14100C', opacity: 0.6 },
    { color: '#14100C', opacity: 0 },
  ],
  partial: [
    { color: '#2E0C05', opacity: 0.86 },
    { color: '#2E0C05', opacity: 0.08 },
  ],
  total: [
    { color: '#3D0A02', opacity: 0.82 },
    { color: '#C2440E', opacity: 0.58 },
  ],
};
const PAIR_TRANSFORMS = ['translate(-5 -5) scale(0.74)', 'translate(10 10) scale(0.42)'];

function SolarEclipseShape({ eclipse }: { readonly eclipse: SolarEclipse }): ReactElement {
  const mapColor = useSceneColor();
  const clipId = useId();
  const type = eclipse.viewing?.type ?? eclipse.type;
  if (type === 'total') {
    return (
      <>
        <Glow color={STARLIGHT_COLOR} radius={20} />
        <Glow color={BODY_COLORS.sun} radius={18} />
        <Circle
          r={10.5}
          fill={mapColor(NIGHT_SKY_COLOR)}
          stroke={mapColor(STARLIGHT_COLOR)}
          strokeWidth={0.7}
        />
      </>
    );
  }
  const { right, up, radius } = eclipse.viewing?.moonDisc ?? TYPICAL_MOON_DISCS[type];
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={DISC_RADIUS + 0.4} />
        </ClipPath>
      </Defs>
      <Circle r={DISC_RADIUS} fill={mapColor(BODY_COLORS.sun)} />
      <Circle
        cx={right * DISC_RADIUS}
        cy={-up * DISC_RADIUS}
        r={radius * DISC_RADIUS}
        fill={mapColor(NIGHT_SKY_COLOR)}
        clipPath={`url(#${clipId})`}
      />
    </>
  );
}

/** The Earth's shadow, to draw over the Moon. */
function LunarEclipseShadow({ eclipse }: { readonly eclipse: LunarEclipse }): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  const [darkTint, brightTint] = LUNAR_ECLIPSE_TINTS[eclipse.type];
  const [darkOffset, brightOffset] =
    eclipse.type === 'partial'
      ? [0.8 * eclipse.obscuration, 0.8 * eclipse.obscuration + 0.2]
      : [0.2, 0.8];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop
            offset={darkOffset}
            stopColor={mapColor(darkTint.color)}
            stopOpacity={darkTint.opacity}
          />
          <Stop
            offset={brightOffset}
            stopColor={mapColor(brightTint.color)}
            stopOpacity={brightTint.opacity}
          />
        </LinearGradient>
      </Defs>
      <Circle r={DISC_RADIUS} fill={`url(#${gradientId})`} />
    </>
  );
}

interface EventGlyphProps {
  readonly event: SkyEvent;
  readonly latitudeDeg: number;
  readonly size?: number;
}

export function EventGlyph({ event, latitudeDeg, size }: EventGlyphProps): ReactElement {
  const viewProps = { unixTimeMs: getDisplayTimeMs(event), latitudeDeg };
  return (
    <GlyphFrame size={size}>
      {event.kind === 'solarEclipse' && <SolarEclipseShape eclipse={event} />}
      {event.kind === 'lunarEclipse' && (
        <>
          <MoonSphere phase={FULL_PHASE} latitudeDeg={latitudeDeg} radius={DISC_RADIUS} />
          <LunarEclipseShadow eclipse={event} />
        </>
      )}
      {event.kind === 'meteorShower' && (
        <MeteorShowerShape shower={event} isLarge={size !== undefined} />
      )}
      {event.kind === 'planet' && (
        <SkyObjectShape object={getBody(event.planetId)} {...viewProps} />
      )}
      {event.kind === 'conjunction' &&
        event.bodyIds.map((bodyId, index) => (
          <G key={bodyId} transform={PAIR_TRANSFORMS[index]}>
            <SkyObjectShape object={getBody(bodyId)} {...viewProps} />
          </G>
        ))}
    </GlyphFrame>
  );
}
