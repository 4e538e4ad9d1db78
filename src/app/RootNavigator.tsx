import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CameraOverlayScreen } from '../features/camera-overlay/CameraOverlayScreen';
import { CompassScreen } from '../features/compass/CompassScreen';
import { CorrectionsScreen } from '../features/gnss/corrections/CorrectionsScreen';
import { AveragePointScreen } from '../features/gnss/point/AveragePointScreen';
import { PrecisePositionFrame } from '../features/gnss/PrecisePositionFrame';
import { PrecisePositionScreen } from '../features/gnss/PrecisePositionScreen';
import { ExternalReceiverScreen } from '../features/gnss/receiver/ExternalReceiverScreen';
import { LinkScreen } from '../features/link/LinkScreen';
import { ScanInvitationScreen } from '../features/link/setup/ScanInvitationScreen';
import { MeasurementDetailScreen } from '../features/measure/history/MeasurementDetailScreen';
import { MeasurementHistoryScreen } from '../features/measure/history/MeasurementHistoryScreen';
import { MeasureScreen } from '../features/measure/MeasureScreen';
import { RulerCalibrationScreen } from '../features/measure/ruler/RulerCalibrationScreen';
import { NavigateScreen } from '../features/navigate/NavigateScreen';
import { OfflineMapsScreen } from '../features/offline-maps/OfflineMapsScreen';
import { CalibrationScreen } from '../features/onboarding/CalibrationScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { QiblaScreen } from '../features/qibla/QiblaScreen';
import { AboutScreen } from '../features/settings/about/AboutScreen';
import { LicensesScreen } from '../features/settings/about/LicensesScreen';
import { RestoreBackupScreen } from '../features/settings/backup/RestoreBackupScreen';
import { SaveBackupScreen } from '../features/settings/backup/SaveBackupScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SkyObjectScreen } from '../features/sky/detail/SkyObjectScreen';
import { SkyMapScreen } from '../features/sky/map/SkyMapScreen';
import { SatellitesScreen } from '../features/sky/satellites/SatellitesScreen';
import { SkySearchScreen } from '../features/sky/search/SkySearchScreen';
import { SkyScreen } from '../features/sky/SkyScreen';
import { AddTargetScreen } from '../features/targets/add/AddTargetScreen';
import { CollectionsScreen } from '../features/targets/collections/CollectionsScreen';
import { TargetDetailScreen } from '../features/targets/detail/TargetDetailScreen';
import { TargetMapScreen } from '../features/targets/detail/TargetMapScreen';
import { EditTargetScreen } from '../features/targets/form/EditTargetScreen';
import { useGeoLinkOpener, useGeoLinkReceiver } from '../features/targets/geoLinkHooks';
import { ImportTargetsScreen } from '../features/targets/import/ImportTargetsScreen';
import { TargetsScreen } from '../features/targets/list/TargetsScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { WatchScreen } from '../features/watch/WatchScreen';
import { TrackDetailScreen } from '../features/track/history/TrackDetailScreen';
import { ResumePrompt } from '../features/track/ResumePrompt';
import { TrackScreen } from '../features/track/TrackScreen';
import { useObservable } from '../ui/hooks/useObservable';
import { useRuntime } from '../ui/hooks/useRuntime';
import type { StackRoutes, TabRoutes } from '../ui/navigation/routes';
import { useAppTheme } from '../ui/theme/AppTheme';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  useGeoLinkOpener();
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Compass" component={CompassScreen} />
        <Tabs.Screen name="Targets" component={TargetsScreen} />
        <Tabs.Screen name="Track" getComponent={() => TrackScreen} />
        <Tabs.Screen name="Sky" getComponent={() => SkyScreen} />
        <Tabs.Screen name="Tools" component={ToolsScreen} />
      </Tabs.Navigator>
      <ResumePrompt />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const { services, store } = useRuntime();
  const { colors, dark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const hasCompletedOnboarding = useObservable(store.hasCompletedOnboarding);
  useGeoLinkReceiver();
  return (
    <NavigationContainer
      direction={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'}
      theme={{ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        layout={({ children }) => <PrecisePositionFrame>{children}</PrecisePositionFrame>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />

            <Stack.Screen name="Calibration" component={CalibrationScreen} />
            <Stack.Screen name="Navigate" component={NavigateScreen} />

            <Stack.Screen name="AddTarget" component={AddTargetScreen} />
            <Stack.Screen name="Collections" component={CollectionsScreen} />
            <Stack.Screen name="EditTarget" component={EditTargetScreen} />
            <Stack.Screen name="ImportTargets" component={ImportTargetsScreen} />
            <Stack.Screen name="TargetDetail" component={TargetDetailScreen} />
            <Stack.Screen name="TargetMap" component={TargetMapScreen} />

            <Stack.Screen name="Satellites" getComponent={() => SatellitesScreen} />
            <Stack.Screen name="SkySearch" getComponent={() => SkySearchScreen} />
            <Stack.Screen name="TrackDetail" getComponent={() => TrackDetailScreen} />

            <Stack.Screen name="SkyObject" getComponent={() => SkyObjectScreen} />
            <Stack.Screen name="SkyMap" getComponent={() => SkyMapScreen} />
            <Stack.Screen name="Qibla" getComponent={() => QiblaScreen} />
            <Stack.Screen name="CameraOverlay" getComponent={() => CameraOverlayScreen} />

            <Stack.Screen name="Link" getComponent={() => LinkScreen} />
            <Stack.Screen name="ScanInvitation" getComponent={() => ScanInvitationScreen} />

            <Stack.Screen name="OfflineMaps" getComponent={() => OfflineMapsScreen} />
            <Stack.Screen name="Measure" component={MeasureScreen} />
            <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
            <Stack.Screen name="MeasurementHistory" component={MeasurementHistoryScreen} />
            <Stack.Screen name="RulerCalibration" component={RulerCalibrationScreen} />

            <Stack.Screen name="PrecisePosition" component={PrecisePositionScreen} />
            <Stack.Screen name="Corrections" component={CorrectionsScreen} />
            <Stack.Screen name="ExternalReceiver" component={ExternalReceiverScreen} />
            <Stack.Screen name="AveragePoint" component={AveragePointScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SaveBackup" getComponent={() => SaveBackupScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
            <Stack.Screen name="Watch" component={WatchScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="RestoreBackup" getComponent={() => RestoreBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
