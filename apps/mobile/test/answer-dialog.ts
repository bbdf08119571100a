import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

/** Waits for the app's question and presses a choice: in the system's alert on iOS, else in a sheet. */
export async function answerDialog(choice) {
  if (Platform.OS !== 'ios') return fireEvent.press(await screen.findByLabelText(choice));
  await waitFor(() => Alert.alert.mock.lastCall[2].find(({ text }) => text === choice).onPress());
  Alert.alert.mockClear();
}
