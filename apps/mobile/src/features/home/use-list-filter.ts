import {
  OPEN_STATUSES,
  SHIPMENT_STATUSES,
  type ShipmentFilter,
  type ShipmentStatus,
} from '@wayload/core';
import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

export type StatusTab = ShipmentStatus | 'open' | 'all';
export type PickupDays = Pick<ShipmentFilter, 'from' | 'to'>;
export type Narrowing = PickupDays & Pick<ShipmentFilter, 'partnerId'>;

export interface ListFilter {
  tab: StatusTab;
  typed: string;
  /** Everything but the status, as the API takes it. */
  criteria: Narrowing & { q?: string };
  chooseTab: (tab: StatusTab) => void;
  type: (text: string) => void;
  narrow: (change: Narrowing) => void;
  clear: () => void;
}

export function statusesUnder(tab: StatusTab): readonly ShipmentStatus[] {
  if (tab === 'all') return SHIPMENT_STATUSES;
  return tab === 'open' ? OPEN_STATUSES : [tab];
}

/** A search has a tab of its own that starts at "All", so that no match is hidden behind another. */
export function useListFilter(): ListFilter {
  const [browsingTab, setBrowsingTab] = useState<StatusTab>('open');
  const [searchingTab, setSearchingTab] = useState<StatusTab>('all');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const [search] = useState(() => debounce(setQ, TYPING_PAUSE_MS));
  useEffect(() => search.cancel, [search]);

  function type(text: string): void {
    setTyped(text);
    search(text.trim());
    if (text !== '') return;
    search.flush();
    setSearchingTab('all');
  }

  return {
    tab: q ? searchingTab : browsingTab,
    typed,
    criteria: { ...narrowing, q: q || undefined },
    chooseTab: q ? setSearchingTab : setBrowsingTab,
    type,
    narrow: (change) => setNarrowing((rest) => ({ ...rest, ...change })),
    clear() {
      type('');
      setNarrowing({});
    },
  };
}
