import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Share } from 'react-native';

import { useNotices } from '@state/noticeStore';
import { shareMyLocation } from '@state/shareLocationStore';
import { renderThemed } from '@ui/testing/renderThemed';

import { LocationDeniedDialog } from './LocationDeniedDialog';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const askPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const readPosition = Location.getCurrentPositionAsync as jest.Mock;

beforeEach(() => {
  share.mockClear();
  askPermission.mockResolvedValue({ granted: true });
  renderThemed(<LocationDeniedDialog />);
});

describe('sharing my location on a phone', () => {
  it('opens one share sheet with the coordinates and a link, even on a double tap', async () => {
    readPosition.mockResolvedValue({ coords: { latitude: 54.68, longitude: 25.28 }, timestamp: 0 });
    await act(() => Promise.all([shareMyLocation(), shareMyLocation()]));
    expect(share.mock.calls).toEqual([
      [{ message: expect.stringMatching(/^My location\n54.680000, 25.280000\nhttps:/) }],
    ]);
  });

  it("explains a denial, shares nothing, and leads to the system's settings", async () => {
    askPermission.mockResolvedValue({ granted: false });
    await act(shareMyLocation);
    expect(share).not.toHaveBeenCalled();
    expect(screen.getByText('Location access is off')).toBeTruthy();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open Settings' })));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a missing fix without blaming the permission', async () => {
    readPosition.mockRejectedValue(new Error('No signal'));
    await act(shareMyLocation);
    expect(share).not.toHaveBeenCalled();
    expect(useNotices.getState().queue).toMatchObject([{ error: { code: 'map:noFix' } }]);
    expect(screen.queryByText('Location access is off')).toBeNull();
  });
});
