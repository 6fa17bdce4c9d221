import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationScheduler } from '../../../src/adapters/native/notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const scheduler = createNotificationScheduler();
const isAndroid = Platform.OS === 'android';
const REQUEST = { forDate: '2026-05-13', triggerAt: new Date('2026-05-12T17:00:00Z'), title: 'Title', body: 'Body' };

function setPermission(granted: boolean) {
  library.getPermissionsAsync.mockResolvedValue({ granted } as Notifications.NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(true);
});

describe('permission', () => {
  test.each([true, false])('hasPermission returns %s as the system does', async (granted) => {
    setPermission(granted);

    expect(await scheduler.hasPermission()).toBe(granted);
  });

  test('a blocked channel counts as denied on Android only', async () => {
    const channel = { importance: AndroidImportance.NONE } as Notifications.NotificationChannel;
    library.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await scheduler.hasPermission()).toBe(!isAndroid);
  });

  test.each([true, false])('requestPermission returns %s as the user answers', async (granted) => {
    setPermission(!granted);
    library.requestPermissionsAsync.mockImplementation(() => {
      setPermission(granted);
      return library.getPermissionsAsync();
    });

    expect(await scheduler.requestPermission()).toBe(granted);
  });

  test('the channel exists before the prompt on Android only', async () => {
    let channelCountAtPrompt: number | undefined;
    library.requestPermissionsAsync.mockImplementation(() => {
      channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
      return library.getPermissionsAsync();
    });

    await scheduler.requestPermission();

    expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
  });
});

describe('scheduling', () => {
  const pendingRequests = new Map<string, Notifications.NotificationRequestInput>();

  beforeEach(() => {
    pendingRequests.clear();
    library.scheduleNotificationAsync.mockImplementation(async (request) => {
      const identifier = request.identifier ?? `generated-${pendingRequests.size}`;
      pendingRequests.set(identifier, request);
      return identifier;
    });
    library.cancelScheduledNotificationAsync.mockImplementation(async (id) => void pendingRequests.delete(id));
  });

  test('the notification has the requested text and a date trigger', async () => {
    const notificationId = await scheduler.schedule(REQUEST);

    expect(pendingRequests.get(notificationId)).toMatchObject({
      content: { title: 'Title', body: 'Body', data: { forDate: '2026-05-13' } },
      trigger: { type: 'date', date: REQUEST.triggerAt },
    });
  });

  test('the trigger names the channel that is created, on Android only', async () => {
    const { trigger } = pendingRequests.get(await scheduler.schedule(REQUEST))!;

    const createdChannelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(createdChannelIds).toEqual(isAndroid ? [trigger?.channelId] : []);
  });

  test('concurrent requests leave one pending notification', async () => {
    await Promise.all([scheduler.schedule(REQUEST), scheduler.schedule({ ...REQUEST, forDate: '2026-05-14' })]);

    expect(pendingRequests.size).toBe(1);
  });

  test('cancel removes a notification that an earlier launch scheduled', async () => {
    await scheduler.schedule(REQUEST);

    await createNotificationScheduler().cancel();

    expect(pendingRequests.size).toBe(0);
  });
});

describe('taps', () => {
  const responseListeners = new Set<(response: Notifications.NotificationResponse) => void>();
  const onOpen = jest.fn();

  function storeResponse(data: object) {
    const response = { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
    library.getLastNotificationResponse.mockReturnValue(response);
    return response;
  }

  function emitResponse(response: Notifications.NotificationResponse) {
    responseListeners.forEach((listener) => listener(response));
  }

  beforeEach(() => {
    responseListeners.clear();
    library.clearLastNotificationResponse.mockImplementation(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });
    library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    });
  });

  test('each tap while the app runs reports its date', () => {
    scheduler.addOpenListener(onOpen);

    emitResponse(storeResponse({ forDate: '2026-05-13' }));
    emitResponse(storeResponse({ forDate: '2026-05-14' }));

    expect(onOpen.mock.calls).toEqual([['2026-05-13'], ['2026-05-14']]);
  });

  test('the launch tap is reported once when the listener is added twice', () => {
    storeResponse({ forDate: '2026-05-13' });

    scheduler.addOpenListener(onOpen)();
    scheduler.addOpenListener(onOpen);

    expect(onOpen.mock.calls).toEqual([['2026-05-13']]);
  });

  test('the launch tap is reported once when its event arrives after the subscription', () => {
    const response = storeResponse({ forDate: '2026-05-13' });

    scheduler.addOpenListener(onOpen);
    emitResponse(response);

    expect(onOpen.mock.calls).toEqual([['2026-05-13']]);
  });

  test('a response without a date is ignored', () => {
    storeResponse({});

    scheduler.addOpenListener(onOpen);

    expect(onOpen).not.toHaveBeenCalled();
  });

  test('a removed listener is not called', () => {
    scheduler.addOpenListener(onOpen)();

    emitResponse(storeResponse({ forDate: '2026-05-13' }));

    expect(onOpen).not.toHaveBeenCalled();
  });
});
