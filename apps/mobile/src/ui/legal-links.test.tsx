import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LegalLinks } from './legal-links';

test('only the pages that the build names are offered, and each opens its address', () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://example.com/privacy';
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<LegalLinks />);

  fireEvent.press(screen.getByText('Privacy policy'));
  expect(open).toHaveBeenCalledWith('https://example.com/privacy');
  expect(screen.queryByText('Terms of use')).toBeNull();
});
