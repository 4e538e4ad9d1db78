import type { ReactElement } from 'react';

import { isLocated, parseTargetId } from '../../runtime/destinations/Destination';
import { Button } from '../../ui/components/Button';
import { StateView, type StateViewProps } from '../../ui/components/StateView';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { AppBar } from '../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../ui/layout/Screen';
import type { StackScreenProps } from '../../ui/navigation/routes';
import { CarRedirect } from '../track/car/CarRedirect';
import { DestinationGuidance } from './DestinationGuidance';
import { useActiveGuide } from './useGuidance';
import { useGuidanceSession } from './useGuidanceSession';

interface NoDestinationViewProps extends Omit<StateViewProps, 'tone'> {
  readonly screenTitle?: string;
  readonly footer?: ReactElement;
}

function NoDestinationView({
  screenTitle,
  footer,
  ...props
}: NoDestinationViewProps): ReactElement {
  return (
    <Screen footer={footer}>
      <AppBar title={screenTitle} />
      <ScreenContent>
        <StateView {...props} tone="neutral" />
      </ScreenContent>
    </Screen>
  );
}

function ActiveGuidanceScreen({ navigation, route }: StackScreenProps<'Navigate'>): ReactElement {
  const { destinationId } = route.params;
  const { t } = useLocalization();
  const session = useGuidanceSession();
  const guide = useActiveGuide(destinationId, navigation.goBack);
  const destination = useLiveValue(useRuntime().destinations).find(
    ({ id }) => id === destinationId,
  );
  if (destination === undefined) {
    return parseTargetId(destinationId) === null ? (
      <NoDestinationView
        icon="account-off-outline"
        title={t('link.follow.gone.title')}
        message={t('link.follow.gone.message')}
        primaryAction={{ label: t('common.actions.done'), onPress: navigation.goBack }}
      />
    ) : (
      <NoDestinationView
        icon="map-marker-remove-outline"
        title={t('navigate.deleted.title')}
        message={t('navigate.deleted.message')}
        primaryAction={{
          label: t('navigate.deleted.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Targets' }),
        }}
      />
    );
  }
  return isLocated(destination) ? (
    <DestinationGuidance
      key={`${destinationId} ${destination.revision}`}
      destination={destination}
      guide={guide}
    />
  ) : (
    <NoDestinationView
      icon="crosshairs-question"
      title={t('link.follow.noFix.title', { name: destination.name })}
      message={t('link.follow.noFix.message')}
      screenTitle={destination.name}
      footer={
        <Button
          variant="tonal"
          icon="stop"
          label={t('navigate.stop')}
          onPress={() => session.stopGuidance()}
        />
      }
    />
  );
}

export function NavigateScreen(props: StackScreenProps<'Navigate'>): ReactElement {
  const destination = useRuntime().destinations.findDestination(props.route.params.destinationId);
  return destination?.kind === 'car' ? <CarRedirect /> : <ActiveGuidanceScreen {...props} />;
}
