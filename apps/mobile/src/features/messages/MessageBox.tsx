import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { TextField, TOUCH_TARGET, useIsCompact, useIsDesk } from '../../ui';

interface MessageBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
  onSend: () => void;
}

/** Grows with its text. At a computer, Enter sends and Shift+Enter breaks the line. */
export function MessageBox({ onFocusChange, onSend, ...input }: MessageBoxProps): ReactElement {
  const { t } = useTranslation();
  const inBrowser = Platform.OS === 'web';
  const atComputer = useIsDesk() && inBrowser;
  const isCompact = useIsCompact();
  const [textHeight, setTextHeight] = useState(0);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextField
      {...input}
      label={t('messages.one')}
      placeholder={t(isCompact ? 'messages.one' : 'messages.placeholder')}
      hideLabel
      multiline
      grow
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      onKeyPress={atComputer ? sendOnEnter : undefined}
      // A phone's box grows by itself, and a browser's has to be told.
      onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
      style={[styles.box, inBrowser && { height: input.value ? textHeight : 0 }]}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: TOUCH_TARGET + 2, maxHeight: 140 } });
