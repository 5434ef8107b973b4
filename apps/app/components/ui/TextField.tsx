import { useId, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useDirection, useLocale } from '@/src/i18n/use-locale';
import { classes } from '@/src/lib/classes';
import { useColours } from '@/src/theme/colours';
import { fonts } from '@/src/theme/fonts';

import { FieldNote } from './FieldNote';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, className, ...rest }: TextFieldProps): ReactNode {
  const colours = useColours();
  const locale = useLocale();
  // Left to itself, iOS aligns a field by the phone's language and not the app's.
  const startSide = useDirection() === 'rtl' ? 'right' : 'left';
  const noteId = useId();
  return (
    <View className={classes('gap-2', className)}>
      <Text variant="eyebrow" className="px-1 text-ink-muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={noteId}
        textAlign={startSide}
        placeholderTextColor={colours['ink-muted']}
        className={classes(
          'min-h-[3.75rem] rounded-input border-[1.5px] bg-sunken px-5 text-[1rem] text-ink web:placeholder:text-ink-muted web:placeholder-shown:text-ink web:!-outline-offset-2',
          error === undefined
            ? 'border-outline focus:border-brand'
            : 'border-danger web:!outline-danger',
        )}
        style={{ fontFamily: fonts.family('regular', locale) }}
        {...rest}
      />
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}
