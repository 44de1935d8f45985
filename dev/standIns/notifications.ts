import type { Notifications, PermissionStatus } from '@/lib/ports';

function toPermissionStatus(
  permission: NotificationPermission | PermissionState,
): PermissionStatus {
  return permission === 'granted' ? 'granted' : 'denied';
}

/** Follows the browser's permission. A page cannot schedule, so the other calls are logged. */
export const notifications: Notifications = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'notifications' });
    return toPermissionStatus(state);
  },
  requestPermission: async () => toPermissionStatus(await Notification.requestPermission()),
  schedule: async (trigger, text) =>
    console.info('notifications.schedule', JSON.stringify({ trigger, text })),
  cancelReminder: async () => console.info('notifications.cancelReminder'),
  openSystemSettings: async () => console.info('notifications.openSystemSettings'),
  subscribeToTaps: () => () => undefined,
};
