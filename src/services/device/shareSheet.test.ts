import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares text through React Native', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('https://example.com/s/token');

  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/s/token' });
});

it('shares a file with its type', async () => {
  await shareSheet.shareFile('file:///Letter.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///Letter.pdf', { mimeType: 'application/pdf' });
});
