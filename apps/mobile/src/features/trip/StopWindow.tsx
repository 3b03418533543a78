import type { Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Row, Text, type TextProps } from '../../ui';

interface StopWindowProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  stop: Stop;
  now: string;
}

/** A stop's kind and window. They are two texts, so that a line breaks before the window. */
export function StopWindow({ stop, now, ...textProps }: StopWindowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Row gap="none" wrap>
      <Text {...textProps}>{`${t(`common.stopKind.${stop.kind}`)} ·\u00A0`}</Text>
      <Text {...textProps}>{formats.window(stop, now)}</Text>
    </Row>
  );
}
