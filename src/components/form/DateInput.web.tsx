import { type CSSProperties, type SyntheticEvent, useState } from 'react';
import { View } from 'react-native';

import { palette, size, space, typeScale } from '@/constants/theme';

import type { DateInputProps } from './dateInputProps';
import { fieldBox } from './Input';

/** A half-typed date reads as empty in a browser. Reporting it as this keeps it from being dropped unnoticed. */
const INCOMPLETE = '?';

export function DateInput({ label, mode, value, onChange, isInvalid }: DateInputProps) {
  const [hasFocus, setFocus] = useState(false);

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) {
    const typed = input.validity.badInput && mode === 'date' ? INCOMPLETE : input.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <View style={[fieldBox.box, hasFocus && fieldBox.focused, isInvalid && fieldBox.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        max={mode === 'date' ? '2999-12-31' : undefined}
        value={value === INCOMPLETE ? '' : value}
        onChange={report}
        onFocus={() => setFocus(true)}
        onBlur={(event) => {
          setFocus(false);
          report(event);
        }}
        style={style}
      />
    </View>
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: size.field - 2,
  padding: `0 ${space.md}px 0 0`,
  border: 0,
  outline: 0,
  background: 'none',
  color: palette.ink,
  font: `500 16px ${typeScale.input.fontFamily}`,
};
