import type { Notifications } from '../../services/system/Notifications';
import type { Spec } from '../specs/NativeNotifications';

export function createNotifications(nativeModule: Spec): Notifications {
  return {
    showNotification: ({ tag, title, text }) => nativeModule.showNotification(tag, title, text),
    removeNotification: (tag) => nativeModule.removeNotification(tag),
  };
}
