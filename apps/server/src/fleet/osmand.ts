import { promisify } from 'node:util';
import { instantField, type Ping } from '@wayload/core';
import { attempt, invariant, omitBy, round } from 'es-toolkit';
import express, { type Request } from 'express';
import * as z from 'zod';

const KMH_PER_KNOT = 1.852;
const KMH_PER_METRE_A_SECOND = 3.6;

const decimal = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);

/** An unknown speed comes as a negative one or not at all, and costs no position. */
const speedIn = (kmhPerUnit: number) =>
  decimal
    .pipe(z.number().nonnegative())
    .transform((speed) => round(speed * kmhPerUnit, 1))
    .nullable()
    .catch(null);

const timestamp = z.coerce.string().transform(asIsoInstant).pipe(instantField).optional();

/** Seconds or milliseconds since 1970, ISO 8601, or "2027-01-11 08:00:00", which is read as UTC. */
function asIsoInstant(sent: string): string {
  if (/^\d{10}(\.\d+)?$/.test(sent)) return new Date(Number(sent) * 1000).toISOString();
  if (/^\d{13}$/.test(sent)) return new Date(Number(sent)).toISOString();
  // An offset's plus sign arrives as a space unless the sender escaped it.
  return sent.replace(/^(\S{10})[ T]([\d:.]+)$/, '$1T$2Z').replace(' ', '+');
}

const parametersSchema = z
  .object({
    lat: decimal,
    lon: decimal,
    timestamp,
    speed: speedIn(KMH_PER_KNOT),
    valid: z.stringbool().pipe(z.literal(true)).optional(),
  })
  .transform(({ lat, lon, timestamp, speed }) => ({
    lat,
    lng: lon,
    at: timestamp,
    speedKmh: speed,
  }));

const coordsSchema = z.object({
  latitude: decimal,
  longitude: decimal,
  speed: speedIn(KMH_PER_METRE_A_SECOND),
});

const jsonSchema = z
  .object({ location: z.object({ timestamp, coords: coordsSchema }) })
  .transform(({ location: { timestamp, coords } }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    at: timestamp,
    speedKmh: coords.speed,
  }));

const readText = promisify(express.text({ limit: '64kb', type: () => true }));

/** The position in a tracker's request, if it holds one. A heartbeat doesn't. */
export async function readOsmAndPing(request: Request, now: string): Promise<Ping | undefined> {
  invariant(request.res, 'Express links every request to its response');
  await readText(request, request.res);
  const body = String(request.body ?? '').trim();

  const { data } = body.startsWith('{')
    ? jsonSchema.safeParse(attempt((): unknown => JSON.parse(body))[1])
    : parametersSchema.safeParse(parametersOf(request, body));
  return data && { ...data, at: data.at ?? now };
}

function parametersOf({ query }: Request, form: string): object {
  const sent = { ...query, ...Object.fromEntries(new URLSearchParams(form)) };
  const [lat, lon] = typeof sent.location === 'string' ? sent.location.split(',') : [];
  return { lat, lon, ...omitBy(sent, (value) => value === '') };
}
