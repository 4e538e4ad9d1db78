import type { BodyId } from '../../../core/astronomy/SkyObject';

/** The ground of every sky drawing, in the light theme too. */
export const NIGHT_SKY_COLOR = '#070C1A';
export const MOON_SHADOW_COLOR = '#2B3135';
export const STARLIGHT_COLOR = '#FFFFFF';

export const BODY_COLORS: Readonly<Record<BodyId | 'earth', string>> = {
  sun: '#FFD98A',
  moon: '#E6E4DC',
  mercury: '#B9B2A8',
  venus: '#F6E3B4',
  earth: '#5CEBBB',
  mars: '#E8875A',
  jupiter: '#EFD9B4',
  saturn: '#EBD5A0',
  uranus: '#A5DEE5',
  neptune: '#7C9CF5',
};

/** Each colour applies up to its B−V index. */
const STAR_COLORS = [
  { maximumIndex: 0.1, color: '#B5CCFF' },
  { maximumIndex: 0.5, color: '#EEF1FF' },
  { maximumIndex: 1.1, color: '#FFE9B8' },
];
const RED_STAR_COLOR = '#FFB57A';

export function selectStarColor(colorIndex: number): string {
  return (
    STAR_COLORS.find(({ maximumIndex }) => colorIndex <= maximumIndex)?.color ?? RED_STAR_COLOR
  );
}
