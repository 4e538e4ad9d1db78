import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { RestoreBackupScreen } from '../features/backup/RestoreBackupScreen';
import { SaveBackupScreen } from '../features/backup/SaveBackupScreen';
import { CameraOverlayScreen } from '../features/camera-overlay/CameraOverlayScreen';
import { CompassScreen } from '../features/compass/CompassScreen';
import { BoundaryScreen } from '../features/gnss/boundary/BoundaryScreen';
import { CorrectionsScreen } from '../features/gnss/corrections/CorrectionsScreen';
import { AveragePointScreen } from '../features/gnss/point/AveragePointScreen';
import { PrecisePositionFrame } from '../features/gnss/PrecisePositionFrame';
import { PrecisePositionScreen } from '../features/gnss/PrecisePositionScreen';
import { ExternalReceiverScreen } from '../features/gnss/receiver/ExternalReceiverScreen';
import { ReceiverScreen } from '../features/gnss/receiver/ReceiverScreen';
import { StakeOutScreen } from '../features/gnss/stake-out/StakeOutScreen';
import { IncomingRequestHost } from '../features/incoming/IncomingRequestHost';
import { MarkHereScreen } from '../features/incoming/MarkHereScreen';
import { OpenFileScreen } from '../features/incoming/OpenFileScreen';
import { LinkScreen } from '../features/link/LinkScreen';
import { ScanInvitationScreen } from '../features/link/setup/ScanInvitationScreen';
import { IncomingSignalHost } from '../features/link/signals/IncomingSignalHost';
import { OfflineMapsScreen } from '../features/map/offline/OfflineMapsScreen';
import { DownloadMapScreen } from '../features/map-screen/DownloadMapScreen';
import { MapScreen } from '../features/map-screen/MapScreen';
import { MeasurementDetailScreen } from '../features/measure/history/MeasurementDetailScreen';
import { MeasurementHistoryScreen } from '../features/measure/history/MeasurementHistoryScreen';
import { MeasureScreen } from '../features/measure/MeasureScreen';
import { RulerCalibrationScreen } from '../features/measure/ruler/RulerCalibrationScreen';
import { NavigateScreen } from '../features/navigate/NavigateScreen';
import { CalibrationScreen } from '../features/onboarding/CalibrationScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { QiblaScreen } from '../features/qibla/QiblaScreen';
import { AboutScreen } from '../features/settings/about/AboutScreen';
import { LicensesScreen } from '../features/settings/about/LicensesScreen';
import { PrivacyScreen } from '../features/settings/about/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SkyObjectScreen } from '../features/sky/detail/SkyObjectScreen';
import { SkyMapScreen } from '../features/sky/map/SkyMapScreen';
import { SatellitesScreen } from '../features/sky/satellites/SatellitesScreen';
import { SkySearchScreen } from '../features/sky/search/SkySearchScreen';
import { SkyScreen } from '../features/sky/SkyScreen';
import { AddTargetScreen } from '../features/targets/add/AddTargetScreen';
import { CollectionsScreen } from '../features/targets/collections/CollectionsScreen';
import { TargetDetailScreen } from '../features/targets/detail/TargetDetailScreen';
import { TargetMapScreen } from '../features/targets/detail/TargetMap';
import { EditTargetScreen } from '../features/targets/form/EditTargetScreen';
import { ImportTargetsScreen } from '../features/targets/import/ImportTargetsScreen';
import { TargetsScreen } from '../features/targets/list/TargetsScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { TrackDetailScreen } from '../features/track/history/TrackDetailScreen';
import { TrackMapScreen } from '../features/track/history/TrackMapScreen';
import { ResumePrompt } from '../features/track/ResumePrompt';
import { TrackScreen } from '../features/track/TrackScreen';
import { TripPreparationScreen } from '../features/trip/TripPreparationScreen';
import { WatchScreen } from '../features/watch/WatchScreen';
import { useObservable } from '../ui/hooks/useObservable';
import { useRuntime } from '../ui/hooks/useRuntime';
import type { StackRoutes, TabRoutes } from '../ui/navigation/routes';
import { ExportSheetHost } from '../ui/overlays/ExportSheetHost';
import { useAppTheme } from '../ui/theme/AppTheme';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Compass" component={CompassScreen} />
        <Tabs.Screen name="Targets" getComponent={() => TargetsScreen} />
        <Tabs.Screen name="Track" getComponent={() => TrackScreen} />
        <Tabs.Screen name="Sky" getComponent={() => SkyScreen} />
        <Tabs.Screen name="Tools" getComponent={() => ToolsScreen} />
      </Tabs.Navigator>
      <ResumePrompt />
    </>
  );
}

/** With `getComponent`, Metro evaluates a screen's modules when it first opens. */
export function RootNavigator(): ReactElement {
  const { services, store } = useRuntime();
  const { colors, dark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const hasCompletedOnboarding = useObservable(store.hasCompletedOnboarding);
  return (
    <NavigationContainer
      direction={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'}
      theme={{ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        layout={({ children }) => <PrecisePositionFrame>{children}</PrecisePositionFrame>}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // From iOS 26 the default is true, and the back gesture then competes with every pan.
          fullScreenGestureEnabled: false,
        }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />

            <Stack.Screen name="Calibration" getComponent={() => CalibrationScreen} />
            <Stack.Screen name="MarkHere" getComponent={() => MarkHereScreen} />
            <Stack.Screen name="Navigate" getComponent={() => NavigateScreen} />

            <Stack.Screen name="AddTarget" getComponent={() => AddTargetScreen} />
            <Stack.Screen name="Collections" getComponent={() => CollectionsScreen} />
            <Stack.Screen name="EditTarget" getComponent={() => EditTargetScreen} />
            <Stack.Screen name="ImportTargets" getComponent={() => ImportTargetsScreen} />
            <Stack.Screen name="Map" getComponent={() => MapScreen} />
            <Stack.Screen name="DownloadMap" getComponent={() => DownloadMapScreen} />
            <Stack.Screen name="OfflineMaps" getComponent={() => OfflineMapsScreen} />
            <Stack.Screen name="TargetDetail" getComponent={() => TargetDetailScreen} />
            <Stack.Screen name="TargetMap" getComponent={() => TargetMapScreen} />
            <Stack.Screen name="TripPreparation" getComponent={() => TripPreparationScreen} />

            <Stack.Screen name="TrackDetail" getComponent={() => TrackDetailScreen} />
            <Stack.Screen name="TrackMap" getComponent={() => TrackMapScreen} />

            <Stack.Screen name="CameraOverlay" getComponent={() => CameraOverlayScreen} />
            <Stack.Screen name="Qibla" getComponent={() => QiblaScreen} />
            <Stack.Screen name="Satellites" getComponent={() => SatellitesScreen} />
            <Stack.Screen name="SkyMap" getComponent={() => SkyMapScreen} />
            <Stack.Screen name="SkyObject" getComponent={() => SkyObjectScreen} />
            <Stack.Screen name="SkySearch" getComponent={() => SkySearchScreen} />

            <Stack.Screen name="Link" getComponent={() => LinkScreen} />
            <Stack.Screen name="ScanInvitation" getComponent={() => ScanInvitationScreen} />

            <Stack.Screen name="Measure" getComponent={() => MeasureScreen} />
            <Stack.Screen name="MeasurementDetail" getComponent={() => MeasurementDetailScreen} />
            <Stack.Screen name="MeasurementHistory" getComponent={() => MeasurementHistoryScreen} />
            <Stack.Screen name="RulerCalibration" getComponent={() => RulerCalibrationScreen} />

            <Stack.Screen name="AveragePoint" getComponent={() => AveragePointScreen} />
            <Stack.Screen name="Boundary" getComponent={() => BoundaryScreen} />
            <Stack.Screen name="Corrections" getComponent={() => CorrectionsScreen} />
            <Stack.Screen name="ExternalReceiver" getComponent={() => ExternalReceiverScreen} />
            <Stack.Screen name="PrecisePosition" getComponent={() => PrecisePositionScreen} />
            <Stack.Screen name="Receiver" getComponent={() => ReceiverScreen} />
            <Stack.Screen name="StakeOut" getComponent={() => StakeOutScreen} />

            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Screen name="SaveBackup" getComponent={() => SaveBackupScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Watch" getComponent={() => WatchScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        <Stack.Screen
          name="OpenFile"
          getComponent={() => OpenFileScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="RestoreBackup" getComponent={() => RestoreBackupScreen} />
      </Stack.Navigator>
      <ExportSheetHost />
      <IncomingRequestHost />
      <IncomingSignalHost />
    </NavigationContainer>
  );
}
