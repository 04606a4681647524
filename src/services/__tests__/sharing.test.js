import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with the MIME type that Android chooses apps by', async () => {
  const file = { uri: 'file:///cache/order.pdf', type: 'application/pdf' };

  await sharing.shareFile(file, { title: 'Share order' });

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Share order',
  });
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('Your invite code');

  expect(share).toHaveBeenCalledWith({ message: 'Your invite code' });
});
