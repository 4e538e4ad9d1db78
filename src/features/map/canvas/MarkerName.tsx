import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  computeNameOffset,
  MARKER_NAME_LAYOUT,
  type NameSide,
} from '../../../core/map/selectNameSides';
import { AppText } from '../../../ui/components/AppText';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { ColorToken } from '../../../ui/theme/colors';

const ALIGNMENTS = {
  top: 'center',
  right: 'flex-start',
  left: 'flex-end',
  bottom: 'center',
} as const;

interface MarkerNameProps {
  readonly name: string;
  readonly side: NameSide;
  readonly color?: ColorToken;
}

/** The pill beside a marker. Its parent centres its children on the marker. */
export function MarkerName({ name, side, color }: MarkerNameProps): ReactElement {
  const { colors } = useAppTheme();
  const { x, y } = computeNameOffset(side, MARKER_NAME_LAYOUT.maximumWidth);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { alignItems: ALIGNMENTS[side], transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <AppText
        variant="labelLarge"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          styles.name,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: MARKER_NAME_LAYOUT.maximumWidth,
    direction: 'ltr',
    pointerEvents: 'none',
  },
  name: {
    fontSize: 13,
    lineHeight: MARKER_NAME_LAYOUT.height - 2,
    paddingHorizontal: 8,
    borderRadius: MARKER_NAME_LAYOUT.height / 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
