import { renderPhoneApp } from '@test/renderPhoneApp';
import rows from '@test/storage/format-1.json';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Share } from 'react-native';

import { createHouseAds } from '@/features/ads/houseAds';

async function press(testID) {
  const [first] = await screen.findAllByTestId(testID);
  await act(async () => fireEvent.press(first));
}
const heading = (name) => screen.findByRole('heading', { name });

test.each([
  ['', 'Tools'],
  ['keywords', 'Keyword Tool'],
  ['tags', 'Tag Generator'],
  ['extract', 'Tag Extractor'],
  ['hashtags', 'Hashtags'],
  ['titles', 'Title Generator'],
  ['description', 'Description'],
  ['audit', 'Channel Audit'],
  ['tracker', 'Tracker'],
  ['tracker/add', 'Track a video'],
  [`tracker/item?id=${JSON.parse(rows['tracker/sample/0']).data.id}`, 'Tracked video'],
  ['history', 'History'],
  ['settings', 'Settings'],
])('videoseo://%s opens %s', async (path, title) => {
  await renderPhoneApp({ path, rows });
  expect(await heading(title)).toBeOnTheScreen();
});

const entries = Object.entries(rows)
  .filter(([key]) => key.startsWith('history/'))
  .map(([key, text]) => [JSON.parse(text).data.tool, key.replace('history/', '')]);

test.each(entries)('a saved %s result opens in its own view', async (_tool, key) => {
  await renderPhoneApp({ path: `history/entry?entry=${key}`, rows });
  expect(await screen.findByTestId('copy')).toBeEnabled();
});

test('a keyword run shares as sample data, and Back closes its sheet before its screen', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderPhoneApp({ path: 'keywords' });
  await press('suggestion');
  await waitFor(() => expect(screen.getAllByTestId('keyword-volume')).toHaveLength(31), { timeout: 10_000 });
  await press('share');
  expect(share.mock.calls[0][0].message).toMatch(/home workout[^]*Sample data/);

  fireEvent.press(screen.getAllByTestId('keyword-phrase')[1]);
  expect(await screen.findByTestId('send-to-tags')).toBeOnTheScreen();
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByTestId('send-to-tags')).toBeNull();
  expect(await heading('Keyword Tool')).toBeOnTheScreen();
});

test('Export hands a CSV file to the share sheet, and says when it cannot', async () => {
  await renderPhoneApp({ path: 'keywords', rows });
  await press('export');
  const file = File.mock.results[0].value;
  expect(file.uri).toMatch(/keywords-shortlist-[\d-]+\.csv$/);
  expect(file.write.mock.calls[0][0]).toMatch(/^\uFEFFPhrase,Opportunity.*\r\npilates home workout,20,Poor/);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'text/csv' }));

  shareAsync.mockRejectedValueOnce(new Error('No space'));
  await press('export');
  expect(await screen.findByText('The file could not be written or shared')).toBeOnTheScreen();
});

test('a crash offers a way back to Tools', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Banner = () => {
    throw new Error('A broken banner');
  };
  await renderPhoneApp({ path: 'titles', ads: { ...createHouseAds(), Banner } });
  await press('suggestion');
  fireEvent.press(await screen.findByText('Back to Tools'));
  expect(await heading('Tools')).toBeOnTheScreen();
  log.mockRestore();
});
