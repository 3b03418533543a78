import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../device/locale';
import { SyncBadge, type Entry } from '../../outbox';
import { radius, space, Stack, Text, themedStyles, useIsDesk } from '../../ui';

export interface Line {
  id: string;
  text: string;
  /** Null for the reader's own. */
  sender: string | null;
  at: string;
  /** Set until the server has it. */
  state?: Entry['state'];
}

interface BubbleProps {
  line: Line;
  earlier: Line | undefined;
  later: Line | undefined;
  now: string;
}

/** One person's lines share the name above the first, and those of one minute the time below. */
export function Bubble({
  line: { text, sender, at, state },
  earlier,
  later,
  now,
}: BubbleProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const isDesk = useIsDesk();
  const time = formats.moment(at, now);
  const goesOn = later?.sender === sender && !later.state && formats.moment(later.at, now) === time;

  return (
    <Stack gap="xs" align={sender ? 'start' : 'end'} style={goesOn ? styles.near : styles.apart}>
      {sender && sender !== earlier?.sender ? (
        <Text variant="badge" color="secondary" numberOfLines={1}>
          {sender}
        </Text>
      ) : null}
      <View style={[styles.bubble, sender ? styles.theirs : styles.own]}>
        <Text variant={isDesk ? 'body' : 'lead'} color={sender ? 'primary' : 'inverse'} selectable>
          {text}
        </Text>
      </View>
      {state ? (
        <SyncBadge state={state} />
      ) : (
        !goesOn && (
          <Text variant="caption" color="secondary">
            {time}
          </Text>
        )
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  near: { paddingBottom: space.xs },
  apart: { paddingBottom: space.md },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  theirs: { borderBottomLeftRadius: space.xs, backgroundColor: palette.fill },
  own: { borderBottomRightRadius: space.xs, backgroundColor: palette.text },
}));
