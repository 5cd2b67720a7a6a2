import { Text } from '@poker-journal/mobile/ui/Text.tsx';
import { render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, PixelRatio, Platform } from 'react-native';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('live text is not announced on its first render', async () => {
  await render(<Text aria-live="polite">$20</Text>);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('live text is announced when it changes', async () => {
  await render(<Text aria-live="polite">$20</Text>);

  await screen.rerender(<Text aria-live="polite">$200</Text>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('$200');
});

describe('on Android at a font scale of 2', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  });

  test('maxFontSizeMultiplier also limits the line height', async () => {
    await render(<Text maxFontSizeMultiplier={1.2}>Fold</Text>);

    expect(screen.getByText('Fold')).toHaveStyle({ fontSize: 18, lineHeight: 24 });
    expect(screen.getByText('Fold')).toHaveProp('allowFontScaling', false);
  });

  test('text within its limit is scaled by the platform', async () => {
    await render(<Text maxFontSizeMultiplier={2}>Fold</Text>);

    expect(screen.getByText('Fold')).toHaveStyle({ fontSize: 15, lineHeight: 20 });
    expect(screen.getByText('Fold')).toHaveProp('allowFontScaling', true);
  });
});
