const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = jest.fn(() => Promise.resolve(null));
export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = jest.fn(() => Promise.resolve(UNDETERMINED_PERMISSION));
export const requestPermissionsAsync = jest.fn(() => Promise.resolve(UNDETERMINED_PERMISSION));
export const getDevicePushTokenAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn(() => Promise.resolve());
export const dismissAllNotificationsAsync = jest.fn(() => Promise.resolve());
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const addPushTokenListener = jest.fn(() => ({ remove: jest.fn() }));
