import type { IssueCategory } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Card, IconTile, Row, Stack, Text, type Tone } from '../../ui';
import { PhotoStrip } from '../photos/PhotoStrip';
import { CATEGORY_ICONS } from './issue-look';

interface IssueCardProps {
  category: IssueCategory;
  description?: string | null;
  reporter: string;
  at: string;
  photos: string[];
  badge: ReactNode;
  tone?: Tone;
  children?: ReactNode;
}

export function IssueCard({
  category,
  description,
  reporter,
  at,
  photos,
  badge,
  tone,
  children,
}: IssueCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const title = t(`issues.category.${category}`);

  return (
    <Card aria-label={title}>
      <Row gap="md" align="start">
        <IconTile icon={CATEGORY_ICONS[category]} tone={tone} />
        <Stack gap="none" grow>
          <Row gap="xxs" justify="between" wrap>
            <Text variant="subtitle" heading={2}>
              {title}
            </Text>
            {badge}
          </Row>
          <Text variant="caption" color="secondary">
            {`${reporter} · ${formats.moment(at, now)}`}
          </Text>
        </Stack>
      </Row>
      {description ? <Text selectable>{description}</Text> : null}
      <PhotoStrip photos={photos} />
      {children}
    </Card>
  );
}
