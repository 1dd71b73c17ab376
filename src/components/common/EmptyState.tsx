import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` are the actions below the message. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  // During a search, the keyboard would cover a centered message.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View
      className={clsx(
        'grow items-center px-2 py-6',
        isKeyboardVisible ? 'justify-start' : 'justify-center'
      )}>
      {illustration}
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 w-full max-w-[330px] text-center">
        {message}
      </Text>
      {!!children && <View className="mt-5 max-w-full gap-2">{children}</View>}
    </View>
  );
}
