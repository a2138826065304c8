const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = jest.fn(() => Promise.resolve(UNDETERMINED_PERMISSION));
export const requestPermissionsAsync = jest.fn(() => Promise.resolve(UNDETERMINED_PERMISSION));
export const getLastNotificationResponse = jest.fn(() => null);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const addPushTokenListener = jest.fn(() => ({ remove: jest.fn() }));
