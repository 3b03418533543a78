import type { ViewProps } from 'react-native';

export interface RovingFocusOptions {
  /** The selected item's index, or -1. */
  selectedIndex: number;
  /** An arrow key also selects the item that it moves to. */
  selectOnFocus?: boolean;
}

export interface RovingFocus {
  groupProps: ViewProps;
  getTabIndex: (index: number) => ViewProps['tabIndex'];
}

/** iOS and Android move the focus themselves, and Android's `tabIndex={-1}` would disable it. */
export function createRovingFocus(_options: RovingFocusOptions): RovingFocus {
  return { groupProps: {}, getTabIndex: () => undefined };
}
