import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Action } from '../../../ui/components/Action';
import { AppText } from '../../../ui/components/AppText';
import { IconButton } from '../../../ui/components/IconButton';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { ActiveTrack } from '../model/ActiveTrack';
import { LiveSourceChip } from '../SourceChip';

/** The title, the full source chip and the button need this width at the default text size. */
const MINIMUM_FULL_CHIP_WINDOW_WIDTH = 390;

interface ReturnHeaderProps {
  readonly track: ActiveTrack;
  readonly optionsAction: Required<Action>;
}

export function ReturnHeader({ track, optionsAction }: ReturnHeaderProps): ReactElement {
  const { t } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="titleLarge" style={styles.title}>
        {t(`track.guidance.${track.getMetadata().guideState?.direction ?? 'to_start'}`)}
      </AppText>
      <LiveSourceChip
        track={track}
        isCompact={width / fontScale < MINIMUM_FULL_CHIP_WINDOW_WIDTH}
      />
      <IconButton {...optionsAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flexGrow: 1, marginEnd: 8 },
});
