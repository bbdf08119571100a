import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SessionContext } from '../../hooks/use-session';
import { CodeStep } from './code-step';

test('Android’s back button returns to the email address, and an iPhone has none', () => {
  const onBack = jest.fn();
  render(
    <SessionContext value={{}}>
      <QueryClientProvider client={new QueryClient()}>
        <CodeStep sent={{ email: 'owner@example.com' }} onBack={onBack} />
      </QueryClientProvider>
    </SessionContext>,
  );
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
