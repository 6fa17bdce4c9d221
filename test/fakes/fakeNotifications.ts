import type { BackgroundScheduler } from '../../src/services/backgroundScheduler';
import type { NotificationRequest, NotificationScheduler } from '../../src/services/notificationScheduler';

export type FakeNotifications = NotificationScheduler & {
  isPermitted: boolean;
  permissionRequestCount: number;
  pending: NotificationRequest[];
  /** Simulates a tap. Without a listener, it is the tap that launches the app. */
  open(forDate: string): void;
};

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(forDate: string) => void>();
  let launchDate: string | null = null;
  const notifications: FakeNotifications = {
    isPermitted: true,
    permissionRequestCount: 0,
    pending: [],
    hasPermission: async () => notifications.isPermitted,
    async requestPermission() {
      notifications.permissionRequestCount += 1;
      return notifications.isPermitted;
    },
    async schedule(request) {
      notifications.pending = [request];
      return 'evening';
    },
    async cancel() {
      notifications.pending = [];
    },
    addOpenListener(listener) {
      listeners.add(listener);
      if (launchDate) listener(launchDate);
      launchDate = null;
      return () => listeners.delete(listener);
    },
    open(forDate) {
      if (listeners.size === 0) launchDate = forDate;
      listeners.forEach((listener) => listener(forDate));
    },
  };
  return notifications;
}

export type FakeBackground = BackgroundScheduler & { isRefreshEnabled: boolean };

export function createFakeBackground(): FakeBackground {
  const background: FakeBackground = {
    isRefreshEnabled: false,
    async setRefreshEnabled(isEnabled) {
      background.isRefreshEnabled = isEnabled;
    },
  };
  return background;
}
