import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFontScale, useIsCompact } from './font-scale';
import { useIsDesk } from './use-is-desk';

function renderInWindow(hook, width, fontScale) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  return renderHook(hook).result.current;
}

test.each([
  [0.8, 1],
  [1.5, 1.5],
  [3.5, 2],
])('a system font scale of %d counts as %d', (fontScale, expected) => {
  expect(renderInWindow(useFontScale, 390, fontScale)).toBe(expected);
});

test.each([
  [320, 1, false],
  [390, 1.3, false],
  [390, 2, true],
])('width %d at font scale %d is compact: %p', (width, fontScale, expected) => {
  expect(renderInWindow(useIsCompact, width, fontScale)).toBe(expected);
});

test.each([
  [1024, 1, true],
  [1024, 2, false],
  [768, 0.8, false],
])('width %d at font scale %d has the desk layout: %p', (width, fontScale, expected) => {
  expect(renderInWindow(useIsDesk, width, fontScale)).toBe(expected);
});
