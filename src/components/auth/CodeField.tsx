import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { useTranslation } from '../../contexts/LanguageContext';
import { parseSignInCode } from '../../utils/signIn';
import { Text } from '../common/Text';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onCodeChange: (code: string) => void;
}

/** One transparent input covers the boxes, so that paste and autofill enter the whole code. */
export function CodeField({ code, hasError, onCodeChange }: CodeFieldProps) {
  const { t } = useTranslation();

  function getBorderClasses(index: number) {
    if (hasError) return 'border border-danger';
    return index === code.length ? 'border-2 border-primary' : 'border border-input-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-[60px] flex-1 items-center justify-center rounded-input bg-surface',
              getBorderClasses(index)
            )}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onCodeChange(parseSignInCode(text))}
        // iOS delivers no touch to a view whose opacity is below 0.01. The opacity also hides the
        // caret, because `caretHidden` disables Android's Paste menu.
        className="absolute h-full w-full text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
