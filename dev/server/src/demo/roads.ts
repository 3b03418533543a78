import { distanceKm, HOUR_MS, type Coordinates } from '@wayload/core';
import { minBy, sumBy } from 'es-toolkit';

/** Along the straight stretches between junctions, which are shorter than the road. */
export const CRUISING_KMH = 60;

const LONGEST_DETOUR = 1.07;

/** Motorway junctions, as latitude and longitude. */
// prettier-ignore
const JUNCTIONS = Object.values<[number, number]>({
  utrecht: [52.06, 5.07], breda: [51.62, 4.72], eindhoven: [51.41, 5.43], arnhem: [52.02, 5.93],
  hengelo: [52.29, 6.78], antwerp: [51.21, 4.45], ghent: [51.02, 3.73], liege: [50.67, 5.5],
  arras: [50.27, 2.87], compiegne: [49.4, 2.7], reims: [49.23, 4.05], dijon: [47.3, 5.15],
  oberhausen: [51.52, 6.85], cologne: [50.92, 7.06], limburg: [50.39, 8.09], muenster: [51.91, 7.56],
  osnabrueck: [52.27, 7.95], bremen: [53.04, 8.97], bielefeld: [51.96, 8.55], hannover: [52.41, 9.88],
  magdeburg: [52.17, 11.55], potsdam: [52.3, 13.02], swiecko: [52.32, 14.6], konin: [52.15, 18.25],
  kassel: [51.26, 9.52], erfurt: [50.9, 10.97], dresden: [51.09, 13.69], legnica: [51.16, 16.16],
  heilbronn: [49.16, 9.3], wuerzburg: [49.77, 10.05], nuremberg: [49.42, 11.24], ingolstadt: [48.78, 11.46],
  pilsen: [49.7, 13.35], hermsdorf: [50.88, 11.85],
}).map(([lat, lng]) => ({ lat, lng }));

/** The turning points of a drive that passes the junctions on its way, and then its end. */
function wayBetween(from: Coordinates, to: Coordinates): Coordinates[] {
  const directKm = distanceKm(from, to);
  const longerHalfKm = (via: Coordinates): number =>
    Math.max(distanceKm(from, via), distanceKm(via, to));
  const onTheWay = JUNCTIONS.filter(
    (via) =>
      longerHalfKm(via) < directKm &&
      distanceKm(from, via) + distanceKm(via, to) < directKm * LONGEST_DETOUR,
  );
  const via = minBy(onTheWay, longerHalfKm);
  return via ? [...wayBetween(from, via), ...wayBetween(via, to)] : [to];
}

export function drivingMs(from: Coordinates, to: Coordinates): number {
  const way = wayBetween(from, to);
  const km = sumBy(way, (turn, index) => distanceKm(way[index - 1] ?? from, turn));
  return Math.round((km / CRUISING_KMH) * HOUR_MS);
}

/** Where a truck bound for `to` is after that many kilometres. */
export function towards(from: Coordinates, to: Coordinates, km: number): Coordinates {
  let here = from;
  let kmLeft = km;
  for (const turn of wayBetween(from, to)) {
    const share = kmLeft / distanceKm(here, turn);
    if (share < 1) {
      return {
        lat: here.lat + (turn.lat - here.lat) * share,
        lng: here.lng + (turn.lng - here.lng) * share,
      };
    }
    kmLeft -= distanceKm(here, turn);
    here = turn;
  }
  return { lat: to.lat, lng: to.lng };
}
