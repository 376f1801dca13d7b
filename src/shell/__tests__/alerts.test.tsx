import AsyncStorage from '@react-native-async-storage/async-storage';
import { row, trackedItem } from '@test/builders';
import { renderPhoneApp } from '@test/renderPhoneApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Switch } from 'react-native';

import { createSampleLibrary } from '@/services/videoData/sampleLibrary';

import '../../../index';

const [[taskName, backgroundTask]] = jest.mocked(defineTask).mock.calls;
const twelfth = createSampleLibrary(Date.now()).search('home workout')[11];
const item = (changes, hoursAgo) =>
  row(trackedItem([20], { source: 'sample', videoId: twelfth.id, ...changes }, hoursAgo));
const notifications = () =>
  jest.mocked(scheduleNotificationAsync).mock.calls.map(([{ content }]) => content.body);

beforeEach(() => jest.clearAllMocks());

test('Acceptance 8, rank alert: the background task, with no screen, reports "12 (▲8)" and stores the point', async () => {
  await AsyncStorage.multiSet([['tracker/sample/0', item({ alertsOn: true }, 25)]]);
  expect(await backgroundTask()).toBe(BackgroundTaskResult.Success);
  await backgroundTask();
  expect(notifications()).toEqual(['12 (▲8)']);

  await renderPhoneApp({
    path: 'tracker',
    rows: { 'tracker/sample/0': await AsyncStorage.getItem('tracker/sample/0') },
  });
  expect(screen.getByTestId('sparkline')).toHaveAccessibleName('Rank over 2 checks, ending 20, 12');
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

test('a check that is overdue catches up when the app opens', async () => {
  await renderPhoneApp({ path: 'tracker', rows: { 'tracker/sample/0': item({}, 90) } });
  expect(await screen.findByText('▲8')).toBeOnTheScreen();
  expect(notifications()).toEqual([]);
});

test('permission is asked when alerts are turned on, and a refusal reverts the switch', async () => {
  const { store } = await renderPhoneApp({
    path: 'tracker/item?id=item-0',
    rows: { 'tracker/sample/0': item({}, 1) },
  });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false });
  fireEvent(screen.getByTestId('tracker-alerts'), 'valueChange', true);
  fireEvent.press(await screen.findByText('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);

  fireEvent(screen.getByTestId('tracker-alerts'), 'valueChange', true);
  await waitFor(() => expect(store.getState().tracker['sample/0'].alertsOn).toBe(true));
});
