import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { Layer } from '@/components/sheet/Layer';
import { Sheet } from '@/components/sheet/Sheet';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { Button } from '@/components/ui/Button';
import { ToastProvider, useToast } from '@/components/ui/Toast';

const wrapper = ({ children }) => (
  <ToastProvider>
    <NavigationContainer>
      <Layer toastLift={0}>{children}</Layer>
    </NavigationContainer>
  </ToastProvider>
);

function Copy() {
  const { copy } = useCopyAndShare();
  return <Button label="Copy" onPress={() => copy('text')} />;
}

function Delete({ name, onUndo }) {
  const toast = useToast();
  const action = { label: 'Undo', onPress: () => onUndo(name) };
  return <Button label={name} onPress={() => toast({ text: 'Deleted', action })} />;
}

const sheet = (title, children) => (
  <Sheet key={title} title={title} onClose={jest.fn()}>
    {children}
  </Sheet>
);
const press = (label) => act(async () => fireEvent.press(screen.getAllByText(label)[0]));
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));
const openSheets = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

test('Copy inside a sheet answers inside it, and the answer outlasts the sheet', async () => {
  render(sheet('Phrase', <Copy />), { wrapper });
  await press('Copy');
  expect(screen.getAllByText('Copied')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeOnTheScreen();

  screen.rerender(<Copy />);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a sheet that opens as another closes waits, on iOS, until that one has left', async () => {
  render(sheet('First'), { wrapper });
  screen.rerender(sheet('Second'));
  expect(openSheets()).toEqual(Platform.OS === 'ios' ? [] : ['Second']);
  await wait(500);
  expect(openSheets()).toEqual(['Second']);
});

test('sheets side by side take turns, and one within another opens over it', async () => {
  render(<>{[sheet('First'), sheet('Second', sheet('Inner'))]}</>, { wrapper });
  await wait(500);
  expect(openSheets()).toEqual(['Second', 'Inner']);
  screen.rerender(<>{[sheet('First')]}</>);
  await wait(500);
  expect(openSheets()).toEqual(['First']);
});

test('two deletions a second apart can both be undone, whatever is said after them', async () => {
  const onUndo = jest.fn();
  const buttons = ['one', 'two'].map((name) => <Delete key={name} name={name} onUndo={onUndo} />);
  render(<>{[...buttons, <Copy key="copy" />]}</>, { wrapper });
  await press('one');
  await wait(1000);
  await press('two');
  await press('Copy');
  await press('Undo');
  await press('Undo');
  expect(onUndo.mock.calls).toEqual([['one'], ['two']]);
  expect(screen.queryByText('Deleted')).toBeNull();
});
