import type { ViewProps } from 'react-native';

/** Lets a screen reader press a marker. Fingers reach it through the plan's own tap gesture. */
export function activationProps(press: () => void): ViewProps {
  return {
    accessible: true,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: press,
  };
}
