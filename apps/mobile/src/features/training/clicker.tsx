import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../hooks/use-platform';
import type { ClickSound } from '../../ports/training-aids';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const DIAMETER = 200;

/** React Native Web otherwise waits 50 ms before it reports a touch. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

export function Clicker({ onClick }: { onClick: () => void }) {
  const { trainingAids, haptics } = usePlatform();
  const sound = useRef<ClickSound>(null);
  const touchedDown = useRef(false);
  const [silent, setSilent] = useState(false);

  useEffect(() => {
    const click = trainingAids.loadClick();
    sound.current = click;
    void click.loaded.then((loaded) => setSilent(!loaded));
    return click.release;
  }, [trainingAids]);

  function click() {
    sound.current?.play();
    haptics.tap();
    onClick();
  }

  function touchDown() {
    touchedDown.current = true;
    click();
  }

  /** A screen reader presses without touching down. */
  function press() {
    if (!touchedDown.current) click();
    touchedDown.current = false;
  }

  return (
    <>
      {silent && (
        <Notice
          tone="warning"
          message="The click sound couldn’t be loaded. Say “yes” as you tap."
        />
      )}
      <Touchable
        label="Click"
        fill="accent"
        pressedFill="accentPressed"
        android_disableSound
        onPressIn={touchDown}
        onPress={press}
        style={styles.clicker}
        {...NO_PRESS_DELAY}
      >
        <Text variant="title" color="onAccent" selectable={false}>
          Click
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  clicker: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
