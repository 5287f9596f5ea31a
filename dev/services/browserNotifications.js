const PERMISSIONS = {
  default: 'undetermined',
  denied: 'denied',
  granted: 'granted',
};

/** Schedules with page timers, so alerts stop when the tab closes. */
export const createBrowserNotificationScheduler = () => {
  const pressListeners = new Set();
  const deliveredNotifications = [];
  let timers = [];

  const showNotification = title => {
    const notification = new Notification(title);
    notification.onclick = () => {
      focus();
      pressListeners.forEach(listener => listener());
    };
    deliveredNotifications.push(notification);
  };

  // Safari on iOS has no Notification API.
  const getPermission = async () =>
    PERMISSIONS[window.Notification?.permission ?? 'denied'];

  return {
    getPermission,
    requestPermission: async () => {
      await window.Notification?.requestPermission();
      return getPermission();
    },
    replaceAlerts: async alerts => {
      timers.forEach(timer => clearTimeout(timer));
      timers = document.hidden
        ? alerts.map(({ atMs, title }) =>
            setTimeout(showNotification, atMs - Date.now(), title),
          )
        : [];
    },
    removeDeliveredAlerts: async () =>
      deliveredNotifications
        .splice(0)
        .forEach(notification => notification.close()),
    subscribeToPresses: listener => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
};
