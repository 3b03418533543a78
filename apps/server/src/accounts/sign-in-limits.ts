import { DAY_MS, HOUR_MS } from '@wayload/core';
import { networkOf } from '../platform/network-of';
import type { Allowance } from './allowances';

export const WRONG_TRIES_THAT_VOID = 5;

export const codesFor = (email: string): Allowance => ({
  name: `codes for ${email}`,
  email,
  limit: 5,
  periodMs: HOUR_MS,
  refusal: 'signIn.flaws.tooManyCodes',
});

export const wrongTriesFor = (email: string): Allowance => ({
  name: `wrong tries for ${email}`,
  email,
  limit: 20,
  periodMs: DAY_MS,
  refusal: 'signIn.flaws.tooManyTries',
});

// An office of 100 shares one IP address, and stays within these even if nobody gets in.

export const codesFrom = (ip: string): Allowance => ({
  name: `codes from ${networkOf(ip)}`,
  limit: 600,
  periodMs: HOUR_MS,
});

export const wrongTriesFrom = (ip: string): Allowance => ({
  name: `wrong tries from ${networkOf(ip)}`,
  limit: 2000,
  periodMs: DAY_MS,
  refusal: 'signIn.flaws.tooManyTries',
});
