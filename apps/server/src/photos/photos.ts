import {
  audiencesOf,
  found,
  maySeePhotosOf,
  photoWithId,
  Refusal,
  requirePhotographer,
  requireRoomForPhoto,
  type Photo,
  type PhotoSubject,
  type PhotoTarget,
} from '@wayload/core';
import { snakeCase } from 'es-toolkit';
import { fuelAudiences } from '../fuel/fuel-stops';
import { involvementIn } from '../issues/involvement';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import type { Renditions } from './renditions';

/** The `PhotoSubject` that one of the three ids in `p` names. */
const SUBJECT = `lateral (
  select r.id, r.kind, r.author_id as "authorId", ${involvementIn('r.shipment_id')} as shipment
  from (
    select id, 'issue', reporter_id, shipment_id from issues where id = p.issue_id
    union all
    select id, 'fuelStop', driver_id, shipment_id from fuel_stops where id = p.fuel_stop_id
    union all
    select id, 'stop', null, shipment_id from stops where id = p.stop_id
  ) r (id, kind, author_id, shipment_id)
) subject`;

/** The record that a new photo is for, if the viewer may add one to it. */
export async function findSubjectToPhotograph(
  { db, viewer }: MemberContext,
  { issueId, fuelStopId, stopId }: PhotoTarget,
): Promise<PhotoSubject> {
  const subject = found(
    await db.row<PhotoSubject>(
      `select subject.*
       from (values ($1::uuid, $2::uuid, $3::uuid)) p (issue_id, fuel_stop_id, stop_id), ${SUBJECT}`,
      [issueId, fuelStopId, stopId],
    ),
  );
  requirePhotographer(subject, viewer);
  return subject;
}

export async function storePhoto(
  { db, viewer, now }: MemberContext,
  subject: PhotoSubject,
  { image, thumbnail }: Renditions,
): Promise<Photo> {
  const { kind, shipment } = subject;
  // Uploads take turns, so that two can't both have the last place.
  const [, { count }] = await Promise.all([
    db.rows('select pg_advisory_xact_lock(hashtextextended($1, 0))', [subject.id]),
    db.one<{ count: number }>('select count(*) from photos where subject_id = $1', [subject.id]),
  ]);
  requireRoomForPhoto(subject, count);

  const [{ id }] = await Promise.all([
    db.one<{ id: string }>(
      `insert into photos (${snakeCase(kind)}_id, added_by, added_at, image, thumbnail)
       values ($1, $2, $3, $4, $5) returning id`,
      [subject.id, viewer.id, now, image, thumbnail],
    ),
    announce(db, {
      audiences: kind === 'fuelStop' ? fuelAudiences(shipment, viewer.id) : audiencesOf(shipment),
      event: { topic: 'shipments', id: shipment.id },
    }),
  ]);
  return photoWithId(id);
}

export async function readPhoto(
  { db, viewer }: MemberContext,
  id: string,
  rendition: keyof Renditions,
): Promise<Buffer> {
  const photo = await db.row<PhotoSubject & { jpeg: Buffer }>(
    `select subject.*, p.${rendition} as jpeg from photos p, ${SUBJECT} where p.id = $1`,
    [id],
  );
  if (!photo || !maySeePhotosOf(photo, viewer)) throw new Refusal('not_found');
  return photo.jpeg;
}
