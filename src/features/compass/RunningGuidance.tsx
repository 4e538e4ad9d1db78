import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { ActiveGuidanceCard } from '../navigate/ActiveGuidanceCard';
import { useGuidanceSession } from '../navigate/useGuidanceSession';
import { BearingInstruction } from './bearing/BearingDetails';

/** Whether Navigate is running or a bearing is locked. */
export function useIsGuiding(): boolean {
  const activeGuide = useLiveValue(useGuidanceSession().activeGuide);
  const lock = useLiveValue(useRuntime().store.lockedBearing);
  return activeGuide !== null || lock !== null;
}

/** The instruction that applies while `useIsGuiding` is true. Navigate mutes a locked bearing. */
export function RunningGuidance(): ReactElement {
  const activeGuide = useLiveValue(useGuidanceSession().activeGuide);
  return activeGuide === null ? (
    <View style={styles.instruction}>
      <BearingInstruction />
    </View>
  ) : (
    <ActiveGuidanceCard guide={activeGuide} />
  );
}

const styles = StyleSheet.create({
  instruction: { minHeight: 48, justifyContent: 'center' },
});
