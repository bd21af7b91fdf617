import { AccessibilityInfo } from 'react-native';
import { Toast } from 'react-native-toast-notifications';

import type { LabelledAction } from './Notice';

/** An open `BottomSheet` covers toasts, so report its own errors inside it. */
export function showToast(message: string, action?: LabelledAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, { data: action, duration: action ? 8000 : 3500 });
}
