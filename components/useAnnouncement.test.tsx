import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

function renderAnnouncement({ isFocused }) {
  const navigation = { isFocused: () => isFocused };
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderHook(() => useAnnouncement('Not saved'), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
}

test('announces a message on the focused screen', () => {
  renderAnnouncement({ isFocused: true });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('announces nothing from a hidden screen', () => {
  renderAnnouncement({ isFocused: false });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
