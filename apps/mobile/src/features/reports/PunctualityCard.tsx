import type { Report } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { space, Stack, Text } from '../../ui';
import { ChartBar } from '../../ui/ChartBar';
import type { ReportPartProps } from './opened-figure';
import { punctualityOf } from './punctuality';
import { Ranking } from './Ranking';
import { ReportCard } from './ReportCard';

export function PunctualityCard({ report, onOpen }: ReportPartProps): ReactElement {
  return (
    <ReportCard name="punctuality">
      <Ranking entries={report.partners}>
        {(partner) => <PartnerBars partner={partner} onOpen={onOpen} />}
      </Ranking>
    </ReportCard>
  );
}

interface PartnerBarsProps extends Pick<ReportPartProps, 'onOpen'> {
  partner: Report['partners'][number];
}

function PartnerBars({ partner, onOpen }: PartnerBarsProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { key, loads } = partner;
  const title = key === useMember().workspaceId ? t('common.ownFleet') : partner.name;

  function barOf(figure: 'pickups' | 'deliveries'): ReactElement {
    const onTime = partner[`${figure}OnTime`];
    const { share, color } = punctualityOf(onTime, loads);
    const tally = t('reports.punctuality.tally', { onTime, loads });
    const summary = `${t(`reports.total.${figure}`)}: ${formats.percent(share)}, ${tally}`;
    return (
      <ChartBar
        grow
        label={t(`reports.punctuality.${figure}`)}
        figure={formats.percent(share)}
        share={share}
        color={color}
        note={tally}
        aria-label={`${title}, ${summary}`}
        onPress={() => onOpen({ figure, key, title, summary })}
      />
    );
  }

  return (
    <Stack gap="none" style={styles.partner}>
      <Text weight="semibold" heading={3} numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.pair}>
        {barOf('pickups')}
        {barOf('deliveries')}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  partner: { paddingTop: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl },
});
