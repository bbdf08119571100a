import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { answerDialog } from '../../test/answer-dialog';
import { testSignal } from '../../test/test-signal';
import { PlatformContext } from '../hooks/use-platform';
import { Button } from '../ui/button';
import { useDialog } from '../ui/dialog';
import { TextField } from '../ui/form/text-field';
import { Footer, PageScroll } from '../ui/page';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { AppFrame } from './app-frame';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

const platform = { online: testSignal(true) };

function wrapper({ children }) {
  return (
    <PlatformContext value={platform}>
      <AppFrame>{children}</AppFrame>
    </PlatformContext>
  );
}

function AskingSheet({ onAnswer }) {
  const { confirm } = useDialog();
  const ask = () => confirm({ title: 'Sure?', confirmLabel: 'Delete' }).then(onAnswer);
  return (
    <Sheet title="Edit" onClose={jest.fn()}>
      <Button label="Ask" onPress={ask} />
    </Sheet>
  );
}

test('a question over a sheet is the system’s alert on iOS, and a second sheet on Android', async () => {
  const onAnswer = jest.fn();
  render(<AskingSheet onAnswer={onAnswer} />, { wrapper });
  fireEvent.press(screen.getByText('Ask'));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  await answerDialog('Delete');
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('a toast shows over an open sheet, and stays when the sheet closes', () => {
  const { rerender } = render(<AskingSheet />, { wrapper });
  act(() => showToast('Couldn’t save'));
  expect(screen.getAllByText('Couldn’t save')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Couldn’t save')).toBeOnTheScreen();

  rerender(<></>);
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});

test('the focused field is scrolled to only once the keyboard would cover it', () => {
  const input = { measureLayout: (_frame, report) => report(0, 500, 300, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  render(
    <PageScroll>
      <TextField label="Weight" />
    </PageScroll>,
  );
  const page = screen.UNSAFE_getByType(ScrollView);
  const resize = (height) => fireEvent(page, 'layout', { nativeEvent: { layout: { height } } });
  page.instance.getNativeScrollRef.mockReturnValue({});

  resize(700);
  fireEvent(screen.getByLabelText('Weight'), 'focus', { target: input });
  expect(page.instance.scrollTo).not.toHaveBeenCalled();

  resize(400);
  expect(page.instance.scrollTo).toHaveBeenCalledWith({ y: 204 });
});

test('a footer clears the home bar, but leaves no gap above the keyboard', () => {
  render(
    <SafeAreaInsetsContext value={{ bottom: 34 }}>
      <Footer />
    </SafeAreaInsetsContext>,
  );
  expect(screen.root).toHaveStyle({ paddingBottom: 46 });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.root).toHaveStyle({ paddingBottom: 12 });
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.root).toHaveStyle({ paddingBottom: 46 });
});

test('a screen reader hears an error as it appears, and a status when it changes', () => {
  const speak = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  const page = (ticked, error) => (
    <>
      <Text role="status">{ticked} ticked</Text>
      <TextField label="Name" error={error} />
    </>
  );
  render(page(1)).rerender(page(2, 'Enter a name.'));
  expect(speak.mock.calls.map(([words]) => words)).toEqual(['2 ticked', 'Enter a name.']);
});
