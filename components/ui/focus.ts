import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

// Phones cannot report which element has screen-reader focus, so presses are recorded instead.
let lastPressedElement: HostInstance | null = null;

export function recordPressedElement(element: HostInstance | null): void {
  lastPressedElement = element;
}

export function getLastPressedElement(): HostInstance | null {
  return lastPressedElement;
}

/** Moves keyboard focus and screen-reader focus to `element`. */
export function moveFocus(element: HostInstance | null): void {
  if (!element?.isConnected) return;
  element.focus();
  if (Platform.OS === 'ios' || Platform.OS === 'android') {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }
}
