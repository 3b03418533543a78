import { useState, type ReactElement } from 'react';
import { Text, type TextProps } from './Text';
import { useAnnouncement } from './use-announcement';

export interface ScreenTitleProps extends TextProps {
  children: string;
}

/** A screen's main heading. The system announces a new screen, but not a wizard's next step. */
export function ScreenTitle(props: ScreenTitleProps): ReactElement {
  const title = props.children;
  const [initialTitle] = useState(title);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && title !== initialTitle) setHasChanged(true);

  useAnnouncement(hasChanged ? title : undefined);
  return <Text variant="display" {...props} heading={1} />;
}
