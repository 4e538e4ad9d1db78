import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** `isNearby` is false for a node that is offline or reachable only through Google's servers. */
export type NativeWearNode = { id: string; isNearby: boolean };
export type NativeWearMessage = { nodeId: string; text: string };
export type NativeWearCapabilityChange = { nodeCount: number };

export interface Spec extends TurboModule {
  hasPlayServices(): boolean;
  /** Starts both events. */
  startListening(): void;
  /** The nodes that are connected now, with or without the watch app. */
  listConnectedNodes(): Promise<NativeWearNode[]>;
  /** The nodes that have the watch app, connected or not. */
  listAppNodes(): Promise<NativeWearNode[]>;
  sendMessage(nodeId: string, text: string): Promise<void>;
  openApp(nodeId: string): Promise<void>;
  openStoreListing(nodeId: string): Promise<void>;
  readonly onMessage: CodegenTypes.EventEmitter<NativeWearMessage>;
  readonly onCapabilityChange: CodegenTypes.EventEmitter<NativeWearCapabilityChange>;
}

/** Null on iOS. */
export const nativeWearDataLayer = TurboModuleRegistry.get<Spec>('ToolkitWearDataLayer');
