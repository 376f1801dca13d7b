import { AndroidStorage } from '@test/AndroidStorage';
import { row, trackedItem } from '@test/builders';
import { renderPhoneApp } from '@test/renderPhoneApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

import { createHouseAds } from '@/features/ads/houseAds';

const press = async (testID) => {
  const [target] = await screen.findAllByTestId(testID);
  await act(async () => fireEvent.press(target));
};

beforeEach(() => jest.clearAllMocks());

describe('secure storage', () => {
  const KEY = 'my-own-key';
  let keychain;
  beforeEach(() => {
    keychain = new Map();
    jest.mocked(SecureStore.getItemAsync).mockImplementation(async (name) => keychain.get(name) ?? null);
    jest
      .mocked(SecureStore.setItemAsync)
      .mockImplementation(async (name, value) => keychain.set(name, value));
    jest.mocked(SecureStore.deleteItemAsync).mockImplementation(async (name) => keychain.delete(name));
  });
  afterEach(() => keychain.clear());

  async function saveKey() {
    fireEvent.changeText(screen.getByTestId('data-key'), ` “${KEY}”\n`);
    await press('save-data-key');
  }

  test('alone holds a key, where a locked phone can read it, until it is removed', async () => {
    const storage = new AndroidStorage();
    const { services } = await renderPhoneApp({ path: 'settings', storage });
    await saveKey();
    await services.rows.settled();
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('dataKey', KEY, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(KEY);

    screen.unmount();
    const { store } = await renderPhoneApp({ path: 'settings', storage });
    expect(await screen.findByText('Live data, with your key.')).toBeOnTheScreen();
    await press('remove-data-key');
    expect([keychain.size, store.getState().session.source]).toEqual([0, 'sample']);
  });

  test('that refuses a key says so, and the key stays in its field', async () => {
    jest.mocked(SecureStore.setItemAsync).mockRejectedValue(new Error('The keychain is locked'));
    const { store } = await renderPhoneApp({ path: 'settings' });
    await saveKey();
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('data-key')).toHaveDisplayValue(new RegExp(KEY));
    expect(store.getState().session.source).toBe('sample');
  });

  test('that cannot be read lets the app start, and is left as it was', async () => {
    keychain.set('dataKey', KEY);
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));
    await renderPhoneApp({ path: 'settings' });
    expect(await screen.findByText('Live data, with your key.')).toBeOnTheScreen();
    expect(keychain.get('dataKey')).toBe(KEY);
  });
});

describe('the share sheet', () => {
  const share = jest.spyOn(Share, 'share');
  beforeEach(async () => {
    await renderPhoneApp({ path: 'tags' });
    await press('suggestion');
    await screen.findAllByTestId('tag-chip');
  });

  test('gets what Copy gives, marked as sample data, and closing it copies nothing', async () => {
    share.mockResolvedValue({ action: 'dismissedAction' });
    await press('share');
    expect(setStringAsync).not.toHaveBeenCalled();
    await press('copy');
    const [tags] = jest.mocked(setStringAsync).mock.lastCall;
    expect(share.mock.calls).toEqual([[{ message: expect.stringContaining(`${tags}\n\nSample data`) }]]);
  });

  test('gives way to the clipboard if it cannot open', async () => {
    share.mockRejectedValue(new Error('No activity'));
    await press('share');
    expect(await screen.findByText('Sharing is not available here, so it was copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(share.mock.lastCall[0].message);
  });
});

test.each([
  ['has no video', createHouseAds('unavailable')],
  ['fails', { ...createHouseAds(), showReward: () => Promise.reject(new Error('No fill')) }],
])('when the ad service %s, the offer says so and grants nothing', async (_case, ads) => {
  const rows = Object.fromEntries(
    [0, 1, 2].map((slot) => [`tracker/sample/${slot}`, row(trackedItem([9], { slot, source: 'sample' }))]),
  );
  const { store } = await renderPhoneApp({ path: 'tracker/add', rows, ads });
  await press('reward-offer');
  expect(await screen.findByText('No video available, try later')).toBeOnTheScreen();
  expect(store.getState().quota.bonusSlots).toBe(0);
});
