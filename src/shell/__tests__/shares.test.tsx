import { renderPhoneApp } from '@test/renderPhoneApp';
import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

const MESSAGE = 'Watch "A workout" on YouTube https://youtu.be/smplhome000?si=abc';

let waiting = [];
jest.mocked(getSharedPayloads).mockImplementation(() => waiting);
jest.mocked(clearSharedPayloads).mockImplementation(() => (waiting = []));

const announce = () =>
  act(async () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'videoseo://expo-sharing' }));

async function shareWhileOpen(value) {
  waiting = [{ value, shareType: 'text' }];
  await announce();
}

test('Acceptance 3, share intent: from a cold start the Extractor opens prefilled and loads the tags, once', async () => {
  waiting = [{ value: MESSAGE, shareType: 'text' }];
  const { services } = await renderPhoneApp({ path: 'expo-sharing' });
  expect((await screen.findAllByTestId('tag-chip'))[0]).toHaveTextContent('home workout');
  expect(screen.getByTestId('tool-input')).toHaveDisplayValue(MESSAGE);

  await announce();
  await services.history.load();
  expect([waiting, services.history.list().items.length]).toEqual([[], 1]);
});

test('each share to the open app loads, from any tab', async () => {
  await renderPhoneApp({ path: 'settings' });
  await shareWhileOpen(MESSAGE);
  expect(await screen.findByText('home workout')).toBeOnTheScreen();
  await shareWhileOpen('https://youtu.be/smplsour000');
  expect(await screen.findByText('sourdough bread')).toBeOnTheScreen();
});

test.each([
  ['Five habits that work', 'Not a video link'],
  ['https://www.youtube.com/@someone', 'Not a video link'],
  ['x'.repeat(1_000_000), 'Not a video link: that text is too long'],
])('anything else is refused (%#)', async (text, refusal) => {
  await renderPhoneApp();
  await shareWhileOpen(text);
  expect(await screen.findByText(refusal)).toBeOnTheScreen();
});
