import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** White status bar icons, applied only while this screen is on top of the stack. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
