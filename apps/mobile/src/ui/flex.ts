import { createContext, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import type { Space } from './tokens';

export const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;

export const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

export interface FlexProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export const InRow = createContext(false);

/** In a row, things give way so that long words wrap. In a column they keep their height. */
export function useFlexStyle(grow = false): { flex?: number; flexShrink?: number } | undefined {
  const inRow = use(InRow);
  if (grow) return flex.grow;
  return inRow ? flex.shrink : undefined;
}

// Without `minWidth`, a browser keeps a text as wide as its longest word.
export const flex = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
