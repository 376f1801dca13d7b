import AsyncStorage from '@react-native-async-storage/async-storage';
import { row, trackedItem } from '@test/builders';
import { renderPhoneApp } from '@test/renderPhoneApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform, Switch } from 'react-native';

import { createSampleLibrary } from '@/services/videoData/sampleLibrary';

import '../../../index';

const [[taskName, backgroundTask]] = jest.mocked(defineTask).mock.calls;
const twelfth = createSampleLibrary(Date.now()).search('home workout')[11];
const item = (changes, hoursAgo) =>
  row(trackedItem([20], { source: 'sample', videoId: twelfth.id, ...changes }, hoursAgo));
const scheduled = () =>
  jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([request]) => request);
const notifications = () => scheduled().map(({ content }) => content.body);
const tapOn = (request) => ({ notification: { request } });
const tapAlertFor = (itemId) =>
  act(async () =>
    jest
      .mocked(Notifications.addNotificationResponseReceivedListener)
      .mock.lastCall[0](tapOn({ content: { data: { itemId } } })),
  );

beforeEach(() => jest.clearAllMocks());

test('Acceptance 8, rank alert: a wake with no screen reports "12 (▲8)", and a tap starts the app on its item', async () => {
  await AsyncStorage.multiSet([['tracker/sample/0', item({ alertsOn: true }, 25)]]);
  expect(await backgroundTask()).toBe(BackgroundTaskResult.Success);
  // The system may end the app as soon as the task returns.
  const stored = await AsyncStorage.getItem('tracker/sample/0');
  await backgroundTask();
  expect(notifications()).toEqual(['12 (▲8)']);
  expect(scheduled()[0].trigger).toEqual(Platform.OS === 'android' ? { channelId: 'rank-alerts' } : null);

  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn(scheduled()[0]));
  await renderPhoneApp({ rows: { 'tracker/sample/0': stored } });
  expect(await screen.findByTestId('tracker-check')).toBeOnTheScreen();
  expect(screen.getByTestId('sparkline')).toHaveAccessibleName('Rank over 2 checks, ending 20, 12');
  expect(screen.getAllByTestId('tracker-rival')).toHaveLength(3);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  fireEvent.press(screen.getByTestId('back'));
  expect(await screen.findByTestId('tracker-add')).toBeOnTheScreen();
});

test('a tap on an alert while the app is open shows that item, or says that it is gone', async () => {
  const rows = {
    'tracker/sample/0': item({}, 1),
    'tracker/sample/1': item({ slot: 1, keyword: 'sourdough' }, 1),
  };
  await renderPhoneApp({ path: 'settings', rows });
  for (const [id, shown] of [
    ['item-1', 'sourdough'],
    ['item-0', 'home workout'],
    ['deleted', 'No longer tracked'],
  ]) {
    await tapAlertFor(id);
    expect(await screen.findByText(shown)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tracked video' })).toBeOnTheScreen();
  }
});

test('the background task is registered for as long as anything is tracked', async () => {
  await renderPhoneApp({ path: 'tracker/item?id=item-0', rows: { 'tracker/sample/0': item({}, 1) } });
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByTestId('tracker-delete'));
  fireEvent.press(screen.getByTestId('confirm'));
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName));
});

test('a check that is overdue catches up when the app opens', async () => {
  await renderPhoneApp({ path: 'tracker', rows: { 'tracker/sample/0': item({}, 90) } });
  expect(await screen.findByText('▲8')).toBeOnTheScreen();
  expect(notifications()).toEqual([]);
});

describe('the alert switch', () => {
  const ask = jest.mocked(Notifications.requestPermissionsAsync);
  const createChannel = jest.mocked(Notifications.setNotificationChannelAsync);
  const turnOn = () => act(async () => fireEvent(screen.getByTestId('tracker-alerts'), 'valueChange', true));
  let app;
  const shownAndSaved = () => [
    screen.UNSAFE_getByType(Switch).props.value,
    app.store.getState().tracker['sample/0'].alertsOn,
  ];

  beforeEach(async () => {
    createChannel.mockResolvedValue(null);
    app = await renderPhoneApp({ path: 'tracker/item?id=item-0', rows: { 'tracker/sample/0': item({}, 1) } });
  });

  test('asks for permission when it is turned on, and a refusal reverts it', async () => {
    expect(ask).not.toHaveBeenCalled();
    ask.mockResolvedValueOnce({ granted: false });
    await turnOn();
    expect(shownAndSaved()).toEqual([false, false]);
    expect(screen.getByText(/^Notifications are turned off/)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Open system settings'));
    expect(Linking.openSettings).toHaveBeenCalled();

    await turnOn();
    expect(shownAndSaved()).toEqual([true, true]);
    expect(screen.queryByText('Open system settings')).toBeNull();
  });

  test('does not ask for a permission that it has', async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: true });
    await turnOn();
    expect([shownAndSaved(), ask.mock.calls]).toEqual([[true, true], []]);
  });

  test('asks although Android could not create the channel, and names that as the cause', async () => {
    createChannel.mockRejectedValue(new Error('No channel'));
    ask.mockResolvedValueOnce({ granted: false });
    await turnOn();
    expect(ask).toHaveBeenCalledTimes(1);
    const cause = Platform.OS === 'android' ? /could not create the channel/ : /turned off/;
    expect(screen.getByText(cause)).toBeOnTheScreen();

    await turnOn();
    expect(shownAndSaved()).toEqual([true, true]);
  });

  test('does not blame the creator when the prompt itself fails', async () => {
    ask.mockRejectedValueOnce(new Error('No prompt'));
    await turnOn();
    expect(shownAndSaved()).toEqual([false, false]);
    expect(screen.getByText(/could not be set up/)).toBeOnTheScreen();
  });
});
