import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeInterfaceAddress = {
  interfaceName: string;
  address: string;
  prefixLength: number;
};

/** `addresses` has the IPv4 addresses of every active interface, including the mobile network's. */
export type NativeWifiState = { isEnabled: boolean; addresses: NativeInterfaceAddress[] };

/** Wifi.ts documents the methods. */
export interface Spec extends TurboModule {
  supportsWifiDirect(): boolean;
  readState(): Promise<NativeWifiState>;
  createNetwork(networkName: string, passphrase: string): Promise<void>;
  joinNetwork(networkName: string, passphrase: string): Promise<void>;
  leaveNetwork(): void;
}

export const nativeWifi = TurboModuleRegistry.getEnforcing<Spec>('ToolkitWifi');
