import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_POINT_TOLERANCE_M } from '../../../core/survey/stakeOut';
import {
  type Heading,
  selectUsableTrueHeadingDeg,
} from '../../../runtime/orientation/observeHeading';
import type { Target } from '../../../store/targets';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { useRingSize } from '../../../ui/guidance/useRingSize';
import { useIsNarrowLayout } from '../../../ui/hooks/layoutHooks';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLiveReading, useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { type StackScreenProps, useAppNavigation } from '../../../ui/navigation/routes';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { useRouteTarget } from '../../targets/useRouteTarget';
import { observeStakeOut, type StakeOut } from '../model/observeStakeOut';
import { listCollectionPoints } from '../model/surveyPoints';
import { AssumedAccuracyBanner, FixChip, NoFixBanner } from '../status/fixDisplay';
import { useSurveyFixSource } from '../useGnssReceiver';
import { Bullseye } from './Bullseye';
import { StakeOutCard } from './StakeOutCard';
import { StakeOutReadout } from './StakeOutReadout';

/** The app bar, the readout, a banner, the card and the footer, with their spacing. */
const HEIGHT_WITHOUT_BULLSEYE = 440;

function selectRoundedHeadingDeg(heading: Heading | null): number | null {
  const trueHeadingDeg = selectUsableTrueHeadingDeg(heading);
  return trueHeadingDeg === null ? null : Math.round(trueHeadingDeg);
}

interface LimitBannerProps {
  readonly stakeOut: StakeOut | null;
  readonly target: Target;
  readonly hasHeading: boolean;
}

/** Shows the most serious limit of the guidance, if there is one. */
function LimitBanner({ stakeOut, target, hasHeading }: LimitBannerProps): ReactElement | null {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  if (stakeOut === null) {
    return <NoFixBanner />;
  }
  if (stakeOut.fix.isAccuracyAssumed) {
    return <AssumedAccuracyBanner />;
  }
  if (!hasHeading && !stakeOut.isOnPoint) {
    return <Banner icon="compass-off-outline" title={t('survey.stakeOut.northUp')} />;
  }
  if (!stakeOut.canConfirm) {
    return (
      <Banner
        isCollapsible
        tone="warning"
        icon="alert-outline"
        title={t('survey.stakeOut.coarseFix.title')}
        message={t('survey.stakeOut.coarseFix.message')}
        action={{
          label: t('survey.stakeOut.coarseFix.action'),
          onPress: () => navigation.push('PrecisePosition'),
        }}
      />
    );
  }
  if (target.accuracyM !== null && target.accuracyM > ON_POINT_TOLERANCE_M) {
    const accuracy = formatter.formatPreciseAccuracy(target.accuracyM).text;
    return (
      <Banner icon="information-outline" title={t('survey.stakeOut.coarsePoint', { accuracy })} />
    );
  }
  return null;
}

/** The point after `target` in its collection, cyclically. Null if there is no other. */
function useNextPoint({ id, collectionId }: Target): Target | null {
  const targets = useObservable(useRuntime().store.targets);
  return useMemo(() => {
    const points = collectionId === null ? [] : listCollectionPoints(targets, collectionId);
    const nextIndex = (points.findIndex((point) => point.id === id) + 1) % points.length;
    return points.length > 1 ? points[nextIndex] : null;
  }, [targets, id, collectionId]);
}

function TargetStakeOut({ target }: { readonly target: Target }): ReactElement {
  const { heading, store } = useRuntime();
  const { t } = useLocalization();
  const { targetColors } = useAppTheme();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const size = useRingSize(HEIGHT_WITHOUT_BULLSEYE);
  const fixSource = useSurveyFixSource();
  const poleHeightM = useObservable(store.poleHeightM);
  const stakeOut = useLiveValue(
    useMemo(
      () => observeStakeOut(fixSource, target, poleHeightM),
      [fixSource, target, poleHeightM],
    ),
  );
  const trueHeadingDeg = useLiveReading(heading, selectRoundedHeadingDeg);
  const nextPoint = useNextPoint(target);
  useScreenWakeLock();

  const fixChip = <FixChip fix={stakeOut?.fix ?? null} showsAccuracy />;
  const footer = (
    <ButtonRow>
      {nextPoint && (
        <Button
          variant="tonal"
          icon="skip-next"
          label={t('survey.stakeOut.next')}
          onPress={() => navigation.setParams({ targetId: nextPoint.id })}
        />
      )}
      <Button variant="tonal" icon="stop" label={t('navigate.stop')} onPress={navigation.goBack} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <AppBar title={target.name} navigationIcon="close">
        {!isNarrow && fixChip}
      </AppBar>
      <ScreenContent style={styles.content}>
        <Bullseye
          stakeOut={stakeOut}
          upBearingDeg={trueHeadingDeg ?? 0}
          color={targetColors[target.colour]}
          size={size}
        />
        <View style={styles.readout}>
          {stakeOut && <StakeOutReadout stakeOut={stakeOut} trueHeadingDeg={trueHeadingDeg} />}
        </View>
        {isNarrow && <View style={styles.chip}>{fixChip}</View>}
        <LimitBanner stakeOut={stakeOut} target={target} hasHeading={trueHeadingDeg !== null} />
        <StakeOutCard stakeOut={stakeOut} />
      </ScreenContent>
    </Screen>
  );
}

export function StakeOutScreen({ route }: StackScreenProps<'StakeOut'>): ReactElement | null {
  const target = useRouteTarget(route.params.targetId);
  return target === undefined ? null : <TargetStakeOut target={target} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: 4, gap: 8 },
  readout: { flexGrow: 1, justifyContent: 'center' },
  // The padding balances the chip's margin for the app bar.
  chip: { alignItems: 'center', paddingStart: 12 },
});
