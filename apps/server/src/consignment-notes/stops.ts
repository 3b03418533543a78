import { minutesWaitedAt, townOf, type Stop } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { Box, FormPart, Line } from './form';
import type { Wording } from './wording';

export function buildPlaceBox(stop: Stop, wording: Wording, ...more: Line[]): Box {
  return {
    lead: stop.siteName,
    lines: [...addressOf(stop), ...formatStopTimes(stop, wording), ...more],
  };
}

export function signatureAt(stop: Stop, wording: Wording): Box {
  return {
    lead: exceptionAt(stop, wording),
    lines: [stop.proof?.signerName, handoverAt(stop, wording)],
    signature: stop.proof?.signature ?? null,
  };
}

/** What went wrong at a stop or was remarked there, if anything. */
export function findingAt(stop: Stop, wording: Wording): Line {
  const finding = compact([exceptionAt(stop, wording), stop.proof?.remarks]).join('. ');
  return finding && `${titleOf(stop, wording)}, ${townOf(stop)}: ${finding}`;
}

/** Relative column widths, chosen so that a window fits on one line in every language. */
const STOP_LIST_SPANS = { stop: 185, times: 210, signature: 136 };

export function buildStopList(stops: Stop[], wording: Wording): FormPart {
  const { t } = wording;
  return {
    heading: (['stop', 'times', 'signature'] as const).map((column) => ({
      span: STOP_LIST_SPANS[column],
      label: t(`consignmentNote.stopList.${column}`),
    })),
    rows: stops.map((stop) => [
      {
        span: STOP_LIST_SPANS.stop,
        lead: titleOf(stop, wording),
        lines: [stop.siteName, ...addressOf(stop)],
      },
      {
        span: STOP_LIST_SPANS.times,
        lead: exceptionAt(stop, wording),
        lines: formatStopTimes(stop, wording),
      },
      {
        span: STOP_LIST_SPANS.signature,
        lines: [stop.proof?.signerName],
        signature: stop.proof?.signature ?? null,
      },
    ]),
  };
}

function titleOf({ seq, kind }: Stop, { t }: Wording): string {
  return `${seq}. ${t(`common.stopKind.${kind}`)}`;
}

function addressOf({ address, town }: Stop): Line[] {
  return [address, town && !address.includes(town) && town];
}

function formatStopTimes(stop: Stop, wording: Wording): Line[] {
  const { t } = wording;
  const formats = wording.formatsAt(stop);
  const waitingMinutes = stop.doneAt ? minutesWaitedAt(stop, stop.doneAt) : null;
  return [
    t('shipment.stop.window', { time: formats.window(stop) }),
    stop.arrivedAt && t('shipment.stop.arrived', { time: formats.moment(stop.arrivedAt) }),
    handoverAt(stop, wording),
    waitingMinutes
      ? t('shipment.stop.waited', { duration: formats.duration(waitingMinutes) })
      : null,
  ];
}

function handoverAt(stop: Stop, { t, formatsAt }: Wording): Line {
  if (!stop.doneAt || stop.outcome === 'not_carried_out') return null;
  const time = formatsAt(stop).moment(stop.doneAt);
  return t(stop.outcome === 'refused' ? 'consignmentNote.refused' : `shipment.stop.${stop.kind}`, {
    time,
  });
}

function exceptionAt({ outcome }: Stop, { t }: Wording): Line {
  return outcome && outcome !== 'complete' && t(`shipment.exception.${outcome}`);
}
