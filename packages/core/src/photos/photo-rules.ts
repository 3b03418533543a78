import type { Member } from '../accounts/user';
import { invalidField, Refusal } from '../api/problems';
import { maySeeFuelStop } from '../fuel/fuel-stop';
import type { Involvement } from '../issues/involvement';
import { maySeeIssue } from '../issues/issue-rules';
import { statusAfter } from '../shipments/lifecycle';
import { hasRight } from '../shipments/permissions';
import { MAX_PHOTOS } from './photo';

/** The record that a photo belongs to, and takes its rights from. */
export type PhotoSubject = { id: string; shipment: Involvement } & (
  { kind: 'issue' | 'fuelStop'; authorId: string } | { kind: 'stop' }
);

export function maySeePhotosOf(subject: PhotoSubject, member: Member): boolean {
  switch (subject.kind) {
    case 'issue':
      return maySeeIssue(member, subject.shipment, subject.authorId);
    case 'fuelStop':
      return maySeeFuelStop(member, subject.shipment, subject.authorId);
    case 'stop':
      return hasRight('see', member, subject.shipment);
  }
}

/** A report's photos are its author's evidence, so nobody else adds to them. */
export function requirePhotographer(subject: PhotoSubject, member: Member): void {
  if (!maySeePhotosOf(subject, member)) throw new Refusal('not_found');
  if (subject.kind === 'stop') statusAfter('addProof', member, subject.shipment);
  else if (subject.authorId !== member.id) throw new Refusal('forbidden');
}

export function requireRoomForPhoto({ kind }: PhotoSubject, photosSoFar: number): void {
  const count = MAX_PHOTOS[kind];
  if (photosSoFar >= count)
    throw invalidField('file', { key: 'photos.tooMany', values: { count } });
}
