import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenTitle } from './ScreenTitle';
import { Stack } from './Stack';
import { Text } from './Text';
import { maxFontScales } from './tokens';
import { useIsDesk } from './use-is-desk';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button. A screen without one is a root, and has the large title. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <Stack gap="none" grow>
        <ScreenTitle
          variant={onBack && !isDesk ? 'title' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.header}
        >
          {title}
        </ScreenTitle>
        {subtitle ? (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.header}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 48 }, actions: { maxWidth: '70%' } });
