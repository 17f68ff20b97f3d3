import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'targetFile';

export function readTargetFileId(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function writeTargetFileId(fileId: string): Promise<void> {
  return AsyncStorage.setItem(KEY, fileId);
}
