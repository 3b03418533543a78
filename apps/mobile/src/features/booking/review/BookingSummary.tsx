import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useLanguage } from '../../../device/locale';
import { Banner, Fact, Row, Tappable } from '../../../ui';
import { CargoTotals } from '../cargo/CargoTotals';
import { TypedSoFar, Warnings } from '../LiveBooking';
import { useCarriers } from '../parties/use-carriers';
import { StopLine } from '../stops/StopLine';
import { WizardContext } from '../use-wizard';
import { cargoFactsOf, containerFactsOf, partyFactsOf } from './summary-facts';
import { SummaryCard } from './SummaryCard';

interface BookingSummaryProps {
  fixedCarrier?: string;
  /** The review leads back to each part. Beside the form, the summary stays out of the Tab key's way. */
  isReview?: boolean;
}

export function BookingSummary({
  fixedCarrier,
  isReview = false,
}: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const wording = { t, formats: useFormats(), language: useLanguage() };
  const { goTo } = use(WizardContext);
  const typed = use(TypedSoFar);
  const overweight = use(Warnings)['container.grossKg'];
  const chosen = useCarriers().choices.find(({ value }) => value === typed.carrierWorkspaceId);

  return (
    <>
      {typed.container && (
        <SummaryCard
          step="container"
          isReview={isReview}
          facts={containerFactsOf(typed.container, wording)}
        >
          {isReview && overweight ? <Banner tone="warning" message={overweight} /> : null}
        </SummaryCard>
      )}
      <SummaryCard
        step="parties"
        isReview={isReview}
        facts={partyFactsOf(typed, fixedCarrier ?? chosen?.label, t)}
      />
      <SummaryCard step="stops" isReview={isReview}>
        {typed.stops.map((stop, index) => {
          const line = (
            <Row key={index}>
              <StopLine stop={stop} index={index} />
            </Row>
          );
          return isReview ? (
            <Tappable key={index} onPress={() => goTo('stops', `stops.${index}.windowFrom`)}>
              {line}
            </Tappable>
          ) : (
            line
          );
        })}
      </SummaryCard>
      <SummaryCard step="cargo" isReview={isReview} facts={cargoFactsOf(typed, wording)}>
        {typed.cargo.length > 1 && <CargoTotals />}
        {typed.notes ? <Fact label={t('shipment.term.notes')} value={typed.notes} /> : null}
      </SummaryCard>
    </>
  );
}
