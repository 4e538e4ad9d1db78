import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeFoundService = { instanceName: string };

/** DNS-SD over Wi-Fi Direct. A failure is silent, because the caller restarts it periodically. */
export interface Spec extends TurboModule {
  startDiscovery(instanceName: string, serviceType: string): void;
  stopDiscovery(): void;
  readonly onServiceFound: CodegenTypes.EventEmitter<NativeFoundService>;
}

/** Null on iOS. */
export const nativeWifiDirectDiscovery = TurboModuleRegistry.get<Spec>(
  'ToolkitWifiDirectDiscovery',
);
