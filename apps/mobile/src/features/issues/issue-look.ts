import type { IssueCategory, IssueStatus } from '@wayload/core';
import type { IconName, Tone } from '../../ui';

export const CATEGORY_ICONS: Record<IssueCategory, IconName> = {
  delay: 'clock',
  damage: 'alert-triangle',
  shortage: 'package',
  vehicle_breakdown: 'tool',
  access_refused: 'slash',
  other: 'message-square',
};

export const STATUS_TONES: Record<IssueStatus, Tone> = {
  open: 'danger',
  acknowledged: 'info',
  resolved: 'success',
};
