import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MoonDay } from '../../../core/astronomy/moonCalendar';
import { MS_PER_DAY } from '../../../core/units/time';
import { AppText } from '../../../ui/components/AppText';
import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { GlyphFrame } from '../glyphs/GlyphFrame';
import { MoonShape } from '../glyphs/MoonShape';
import { formatEpochDay } from './formatEpochDay';

export const COLUMN_WIDTH = '14.28%';

interface MoonDayCellProps {
  readonly day: MoonDay;
  readonly latitudeDeg: number;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly onSelect: (epochDay: number) => void;
}

export const MoonDayCell = memo(function MoonDayCell({
  day,
  latitudeDeg,
  isToday,
  isSelected,
  onSelect,
}: MoonDayCellProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { colors } = useAppTheme();
  const { epochDay, phase, quarter } = day;
  const dayOfMonth = new Date(epochDay * MS_PER_DAY).getUTCDate();
  const isSyzygy = quarter === 'new' || quarter === 'full';
  const otherDayColor = isSyzygy || isSelected ? 'onSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatEpochDay(epochDay, formatter)}, ${t(`skyObjects.phases.${phase.name}`)}`}
      onPress={() => onSelect(epochDay)}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
      ]}
    >
      <GlyphFrame size={26}>
        <MoonShape phase={phase} latitudeDeg={latitudeDeg} radius={18.5} />
      </GlyphFrame>
      <AppText
        variant="labelMedium"
        weight={isSyzygy || isToday ? 600 : 400}
        color={isToday ? 'primary' : otherDayColor}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {isSyzygy ? t(`sky.moon.dayLabels.${quarter}`, { day: dayOfMonth }) : dayOfMonth}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: COLUMN_WIDTH,
    minHeight: 55,
    paddingTop: 5,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
