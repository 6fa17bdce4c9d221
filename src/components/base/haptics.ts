import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A device without a vibration motor rejects; the selection itself is unaffected.
  selectionAsync().catch(() => undefined);
}
