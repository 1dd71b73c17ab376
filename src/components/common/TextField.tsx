import { clsx } from 'clsx';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';
import { useTranslation } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAutoFocus } from '../../hooks/useAutoFocus';
import { countCodePoints, limitText } from '../../utils/text';

const COUNTER_THRESHOLD_FRACTION = 0.9;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Stops input at this length and shows a counter near it. */
  maxCodePoints?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  maxCodePoints = Infinity,
  secureTextEntry = false,
  autoFocus = false,
  ref,
  onChangeText,
  onBlur,
  className,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  const codePointCount = countCodePoints(inputProps.value ?? '');
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="label" color="muted">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-input border bg-surface',
          errorMessage ? 'border-danger' : validBorderClass
        )}>
        <TextInput
          ref={inputRef}
          autoFocus={hasNativeAutoFocus}
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onChangeText={(text) => onChangeText?.(limitText(text, maxCodePoints))}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-3.5 py-3 font-semibold text-input text-foreground outline-none',
            inputProps.multiline ? 'max-h-48 min-h-[88px]' : 'min-h-[50px]'
          )}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            size={22}
            color="muted"
            label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="mr-1"
          />
        )}
      </View>
      <InlineError message={errorMessage} />
      {!errorMessage && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      {codePointCount >= maxCodePoints * COUNTER_THRESHOLD_FRACTION && (
        <Text variant="caption" color="warning" className="text-right">
          {t('common.characterCount', { used: codePointCount, limit: maxCodePoints })}
        </Text>
      )}
    </View>
  );
}
