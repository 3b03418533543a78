import type { ReadyPhrase } from '@wayload/core';

type DemoMessage = { sender: 'booker' | 'dispatcher' | 'driver' } & (
  { text: string } | { phrase: ReadyPhrase }
);

/** Each is sent while the truck stands at its first pickup. */
export const THREADS = {
  ramp: [
    { sender: 'driver', phrase: 'at_gate' },
    { sender: 'driver', phrase: 'waiting_for_ramp' },
    { sender: 'booker', text: 'I called the warehouse. You are next, at dock 4.' },
    { sender: 'driver', phrase: 'understood' },
  ],
  pallets: [
    { sender: 'driver', text: 'They ask for empty pallets in exchange. I have none on board.' },
    { sender: 'dispatcher', text: 'No exchange was booked. Can it go on our pallet account?' },
    { sender: 'booker', text: 'Yes. The warehouse will give you a voucher.' },
  ],
} satisfies Record<string, DemoMessage[]>;
