import type { SocialProvider } from '@pfs/core/api/auth';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { radius, size, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AppleLogo, GoogleLogo } from './provider-logos';

const BRANDS = {
  apple: {
    name: 'Apple',
    Logo: AppleLogo,
    fill: 'appleBg',
    pressedFill: 'textMuted',
    edge: 'appleBg',
    ink: 'appleFg',
  },
  google: {
    name: 'Google',
    Logo: GoogleLogo,
    fill: 'googleBg',
    pressedFill: 'inset',
    edge: 'googleEdge',
    ink: 'googleFg',
  },
} as const;

/** Apple fixes the title at 43% of the height, and Google's button must be as prominent. */
const TITLE_SIZE = size.target * 0.43;

/** Its words, logo and colours are set by the provider, and checked in store review. */
export function ProviderButton({
  provider,
  onPress,
}: {
  provider: SocialProvider;
  onPress: () => unknown;
}) {
  const colors = useColors();
  const { name, Logo, edge, ink, ...fills } = BRANDS[provider];
  const label = `Continue with ${name}`;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { borderColor: colors[edge] }]}
      {...fills}
    >
      <View aria-hidden>
        <Logo height={size.target} color={colors[ink]} />
      </View>
      <Text color={ink} allowFontScaling={false} style={styles.title}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  title: { fontSize: TITLE_SIZE, lineHeight: TITLE_SIZE * 1.3, fontWeight: '500' },
});
