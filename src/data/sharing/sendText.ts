import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the share sheet. A browser that has none copies the text instead. */
export async function sendText(message: string): Promise<'offered' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    await setStringAsync(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: Error) => {
    // How a browser says that the user closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
