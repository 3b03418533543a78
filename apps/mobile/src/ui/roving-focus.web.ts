import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';
import type { RovingFocus, RovingFocusOptions } from './roving-focus';

const ITEM_SELECTOR = ':is([role="radio"], [role="tab"]):not([aria-disabled="true"])';

/** Makes a radio group or tab list one Tab stop, with the arrow keys, Home and End inside it. */
export function createRovingFocus({
  selectedIndex,
  selectOnFocus,
}: RovingFocusOptions): RovingFocus {
  function moveFocus(event: KeyboardEvent<HTMLElement>): void {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    const items = [...event.currentTarget.querySelectorAll<HTMLElement>(ITEM_SELECTOR)];
    const target = findTarget(items, items.indexOf(event.target as HTMLElement), event.key);
    if (!target) return;

    event.preventDefault();
    target.focus();
    if (selectOnFocus) target.click();
  }

  const tabStopIndex = Math.max(selectedIndex, 0);
  return {
    // React Native's types describe its own key events, not the DOM's.
    groupProps: { onKeyDown: moveFocus } as unknown as ViewProps,
    getTabIndex: (index) => (index === tabStopIndex ? 0 : -1),
  };
}

function findTarget(items: HTMLElement[], index: number, key: string): HTMLElement | undefined {
  switch (key) {
    case 'ArrowRight':
    case 'ArrowDown':
      return items[(index + 1) % items.length];
    case 'ArrowLeft':
    case 'ArrowUp':
      return items.at(index - 1);
    case 'Home':
      return items[0];
    case 'End':
      return items.at(-1);
    default:
      return undefined;
  }
}
