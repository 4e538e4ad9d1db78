import type { ComponentType } from 'react';

import type { IconName } from '../browser/Icon';
import type { PreviewHandle } from '../browser/PreviewHandle';
import { DeviceSection } from './sections/DeviceSection';
import { GnssSection } from './sections/GnssSection';
import { LinkSection } from './sections/LinkSection';
import { LocationSection } from './sections/LocationSection';
import { MapAndCameraSection } from './sections/MapAndCameraSection';
import { MeasureSection } from './sections/MeasureSection';
import { MotionSection } from './sections/MotionSection';
import { PermissionsSection } from './sections/PermissionsSection';
import { SkySection } from './sections/SkySection';
import { TrackSection } from './sections/TrackSection';
import { WatchSection } from './sections/WatchSection';

interface PanelSection {
  readonly title: string;
  readonly icon: IconName;
  /** Returns `Card` elements. It renders after each state change and four times a second. */
  readonly Component: ComponentType<PreviewHandle>;
}

/** The panel's tabs. */
export const PANEL_SECTIONS: readonly PanelSection[] = [
  { title: 'Motion', icon: 'rotate-3d-variant', Component: MotionSection },
  { title: 'Position and time', icon: 'map-clock-outline', Component: LocationSection },
  { title: 'Track', icon: 'map-marker-path', Component: TrackSection },
  { title: 'GNSS', icon: 'satellite-variant', Component: GnssSection },
  { title: 'Permissions', icon: 'shield-check-outline', Component: PermissionsSection },
  { title: 'Device', icon: 'cellphone-cog', Component: DeviceSection },
  { title: 'Map and camera', icon: 'camera-outline', Component: MapAndCameraSection },
  { title: 'Measure', icon: 'ruler', Component: MeasureSection },
  { title: 'Sky', icon: 'star-four-points-outline', Component: SkySection },
  { title: 'Link', icon: 'access-point', Component: LinkSection },
  { title: 'Watch', icon: 'watch', Component: WatchSection },
];
