import { normaliseCode, SIGN_IN_CODE_LENGTH } from '@datacairn/core/names';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';

const PLACES = [...Array(SIGN_IN_CODE_LENGTH).keys()];

interface CodeBoxesProps {
  label: string;
  code: string;
  isWrong: boolean;
  describedBy: string;
  onChange: (code: string) => void;
}

/** Six boxes over one field, so that pasting and the keyboard's suggestion fill them all. */
export function CodeBoxes({
  label,
  code,
  isWrong,
  describedBy,
  onChange,
}: CodeBoxesProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const active = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : undefined;
  return (
    <LeftToRight className="flex-row justify-center gap-[8px]">
      {PLACES.map((place) => (
        <View
          key={place}
          aria-hidden
          className={classes(
            'h-14 w-12 shrink items-center justify-center rounded-option border-[1.5px] bg-sunken',
            isWrong ? 'border-danger' : 'border-outline',
            place === active && 'border-[3px] border-brand',
          )}
        >
          <Text variant="title" language="en">
            {code[place]}
          </Text>
        </View>
      ))}
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={isWrong}
        aria-describedby={describedBy}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(typed) =>
          onChange(normaliseCode(typed).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS sends no touches to a view that is wholly transparent.
        className="absolute inset-0 text-[16px] text-transparent opacity-[0.02] web:opacity-0"
      />
    </LeftToRight>
  );
}
