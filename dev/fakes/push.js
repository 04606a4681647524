/** Creates a push service with a fixed token, which records its banners and lets a test emit events. */
export function createFakePush() {
  const handlers = new Set();
  let launchEvent = null;

  const push = {
    shownNotifications: [],
    register: async () => 'fake-push-token',

    async unregister() {
      push.shownNotifications = [];
    },

    async showNotification(notification) {
      push.shownNotifications.push(notification);
    },

    onNotification(handler) {
      handlers.add(handler);
      if (launchEvent) {
        handler(launchEvent);
        launchEvent = null;
      }
      return () => handlers.delete(handler);
    },

    /** Emits `{data, isOpened}`. Without a handler it is kept, like the tap that starts the app. */
    emit(event) {
      launchEvent = handlers.size === 0 ? event : null;
      handlers.forEach(handler => handler(event));
    },
  };
  return push;
}
