import type { Notifications } from '../../../src/services/system/Notifications';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeNotifications(simulator: Simulator): Notifications {
  return {
    showNotification({ title, text }) {
      const isPermitted = simulator.getPermission('notifications') === 'granted';
      if (isPermitted && !simulator.getState().isForeground) {
        simulator.recordEvent('notificationShown', `${title}\n${text}`);
      }
    },
    removeNotification: (tag) => simulator.recordEvent('notificationRemoved', tag),
  };
}
