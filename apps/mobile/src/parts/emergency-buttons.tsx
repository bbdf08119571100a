import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { Card } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, size, space } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { EmergencySheet } from './emergency-help';

/** Leaves room for the word beside a title on the narrowest phone. */
const HEADER_TEXT_GROWTH = 1.2;

/** For a screen's `actions`. */
export function EmergencyAction() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label="Emergency?"
        fill="dangerSoft"
        pressedFill="divider"
        onPress={() => setOpen(true)}
        style={styles.action}
      >
        <Text variant="bodyStrong" color="danger" maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
          Emergency?
        </Text>
      </Touchable>
      {open && <EmergencySheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function EmergencyButton({ label = 'Get emergency help' }: { label?: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={label} icon={Siren} variant="danger" onPress={() => setOpen(true)} />
      {open && <EmergencySheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Goes wherever a question gets no answer, since it may be an emergency that the guard missed. */
export function DontWait() {
  return (
    <Card gap="sm">
      <Text variant="secondaryStrong">Pet ill, hurt or poisoned? Don’t wait.</Text>
      <EmergencyButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    marginRight: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
});
