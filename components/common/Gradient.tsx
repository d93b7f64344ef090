import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors } from './theme';

/** Fills its parent, which needs `overflow-hidden` when it is rounded, with the brand gradient. */
export function Gradient() {
  return (
    <LinearGradient
      colors={[colors.primary, colors['primary-dark']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
