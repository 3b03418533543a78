import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { Columns, space, Stack, useIsWide } from '../../ui';
import { CargoStep } from './cargo/CargoStep';
import { ContainerStep } from './cargo/ContainerStep';
import { PartiesStep } from './parties/PartiesStep';
import { BookingSummary } from './review/BookingSummary';
import { RoutePreview } from './review/RoutePreview';
import type { Step } from './steps';
import { StopsStep } from './stops/StopsStep';

interface StepContentProps {
  step: Step;
  fixedCarrier?: string;
  aboveReview: ReactNode;
}

export const StepContent = memo(function StepContent({
  step,
  fixedCarrier,
  aboveReview,
}: StepContentProps): ReactElement {
  const isWide = useIsWide();
  if (step === 'review') {
    return (
      <Columns aside={<RoutePreview />}>
        {aboveReview}
        <BookingSummary fixedCarrier={fixedCarrier} isReview />
      </Columns>
    );
  }

  const summary = (
    <Stack style={styles.sticky}>
      <BookingSummary fixedCarrier={fixedCarrier} />
    </Stack>
  );
  return (
    <Columns aside={isWide && summary}>
      {step === 'container' && <ContainerStep />}
      {step === 'parties' && <PartiesStep fixedCarrier={fixedCarrier} />}
      {step === 'stops' && <StopsStep />}
      {step === 'cargo' && <CargoStep />}
    </Columns>
  );
});

const styles = StyleSheet.create({
  sticky: Platform.select<ViewStyle>({ web: { position: 'sticky', top: space.xs }, default: {} }),
});
