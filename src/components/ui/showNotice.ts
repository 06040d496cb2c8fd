import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

const READING_MS_PER_LETTER = 70;
const GLANCE_MS = 1200;
/** How long a notice offers its action. */
export const ACTION_MS = 8000;

/** Shows a passing message at the foot of the screen, and speaks it to a screen reader. */
export function showNotice(text: string, action?: NoticeAction): void {
  const visibilityTime = action ? ACTION_MS : GLANCE_MS + text.length * READING_MS_PER_LETTER;
  Toast.show({ type: 'notice', text1: text, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}
