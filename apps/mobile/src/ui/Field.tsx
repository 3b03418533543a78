import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InRow, useFlexStyle } from './flex';
import { useKeepVisible, useReveal } from './Scroller';
import { Text } from './Text';
import type { ColorRole } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldHandle {
  /** Puts the cursor in the field and scrolls it into view. */
  focus: () => void;
}

/** What every form part takes. Of error, warning, success and hint, the first one given shows. */
export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  optional?: boolean;
  error?: string;
  warning?: string;
  success?: string;
  hint?: string;
  grow?: boolean;
  ref?: Ref<FieldHandle>;
}

interface FrameProps extends FieldProps {
  children: ReactNode;
  control?: RefObject<FieldHandle | null>;
  /** For the control's `aria-describedby`. */
  noteId?: string;
  minWidth?: number;
  isFocused?: boolean;
}

function noteOf({
  error,
  warning,
  success,
  hint,
}: FieldProps): { text: string; color: ColorRole } | null {
  if (error) return { text: error, color: 'danger' };
  if (warning) return { text: warning, color: 'warning' };
  if (success) return { text: success, color: 'success' };
  return hint ? { text: hint, color: 'secondary' } : null;
}

export function Field({
  children,
  control,
  noteId,
  minWidth,
  isFocused = false,
  ref,
  ...field
}: FrameProps): ReactElement {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const reveal = useReveal();
  const note = noteOf(field);
  const validationMessage = field.error ?? field.warning;

  useAnnouncement(validationMessage && `${field.label}: ${validationMessage}`);
  useKeepVisible(frame, isFocused);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        control?.current?.focus();
        reveal(frame.current);
      },
    }),
    [control, reveal],
  );

  return (
    <View
      ref={frame}
      collapsable={false}
      style={[styles.field, useFlexStyle(field.grow), { minWidth }]}
    >
      <InRow value={false}>
        {!field.hideLabel && (
          <Text variant="label">
            {field.label}
            {field.optional && (
              <Text variant="caption" color="secondary">{` (${t('ui.optional')})`}</Text>
            )}
          </Text>
        )}
        {children}
        {note && (
          <Text
            id={noteId}
            role={field.error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={note.color}
          >
            {note.text}
          </Text>
        )}
      </InRow>
    </View>
  );
}

// Stretched, so that fields side by side keep their labels level when one shows an error.
const styles = StyleSheet.create({ field: { alignSelf: 'stretch', gap: 6 } });
