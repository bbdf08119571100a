import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, type View } from 'react-native';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { space } from '../theme';
import { Touchable } from '../touchable';
import { useInputBox } from './field';
import type { MomentInputProps } from './moment-input-props';

const MODES = {
  date: {
    shown: DateTime.DATE_MED,
    prompt: 'Choose a date',
    stored: (picked: DateTime) => picked.toISODate(),
  },
  time: {
    shown: DateTime.TIME_SIMPLE,
    prompt: 'Choose a time',
    stored: (picked: DateTime) => picked.toISOTime()?.slice(0, 5),
  },
};

export function MomentInput({
  ref,
  mode,
  label,
  value,
  onChange,
  max,
  error,
  disabled,
}: MomentInputProps) {
  const box = useInputBox({ error, disabled });
  const button = useRef<View>(null);
  const [wheelValue, setWheelValue] = useState<Date | null>(null);
  const { shown, prompt, stored } = MODES[mode];
  const maximumDate = max ? DateTime.fromISO(max).endOf('day').toJSDate() : undefined;

  function pick(date: Date) {
    setWheelValue(null);
    onChange(stored(DateTime.fromJSDate(date)) ?? '');
  }

  function open() {
    Keyboard.dismiss();
    const start = value ? DateTime.fromISO(value).toJSDate() : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        maximumDate,
        onValueChange: (_event, date) => pick(date),
      });
    } else {
      setWheelValue(start);
    }
  }

  useImperativeHandle(ref, () => ({
    focus: () => Keyboard.dismiss(),
    measureLayout: (...request) => button.current?.measureLayout(...request),
  }));

  const text = value ? DateTime.fromISO(value).toLocaleString(shown) : prompt;
  return (
    <>
      <Touchable
        ref={button}
        label={`${label}, ${text}`}
        accessibilityHint={error}
        disabled={disabled}
        onPress={open}
        style={[box, styles.box]}
      >
        <Text color={value ? 'text' : 'textMuted'}>{text}</Text>
      </Touchable>
      {wheelValue && (
        <Sheet title={label} onClose={() => setWheelValue(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={wheelValue}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setWheelValue(date)}
            style={styles.wheel}
          />
          <Button label="Done" onPress={() => pick(wheelValue)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: space.md },
  wheel: { alignSelf: 'center' },
});
