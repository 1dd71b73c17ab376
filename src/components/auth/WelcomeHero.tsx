import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '../common/GradientFill';
import { LightStatusBar } from '../common/LightStatusBar';
import { Logo } from '../common/Logo';
import { WelcomeIllustration } from '../illustrations/WelcomeIllustration';

/** Takes the height that the form below leaves free. */
export function WelcomeHero() {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={{ paddingTop: insets.top + 20 }}
      className="grow items-center overflow-hidden rounded-b-header bg-gradient-start pb-3">
      <GradientFill />
      <LightStatusBar />
      <Logo variant="onGradient" />
      <View
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        className="mt-1 min-h-36 w-full grow items-center justify-center">
        <WelcomeIllustration width={size.width} height={size.height} />
      </View>
    </View>
  );
}
