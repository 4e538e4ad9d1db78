import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Notifications.ts documents the methods. */
export interface Spec extends TurboModule {
  showNotification(tag: string, title: string, text: string): void;
  removeNotification(tag: string): void;
}

export const nativeNotifications = TurboModuleRegistry.getEnforcing<Spec>('ToolkitNotifications');
