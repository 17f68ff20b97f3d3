import { Share } from 'react-native';

import { sendText } from './sendText';

it('opens the share sheet with the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await sendText('Plot 3')).toBe('offered');
  expect(share).toHaveBeenCalledWith({ message: 'Plot 3' });
});

it('passes on a failure of the sheet', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await expect(sendText('Plot 3')).rejects.toThrow('No activity');
});
