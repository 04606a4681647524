import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  async shareFile(file, { title } = {}) {
    await shareAsync(file.uri, { mimeType: file.type, dialogTitle: title });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
