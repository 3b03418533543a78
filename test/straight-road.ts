// A road due north on which a place is named by the minutes of driving from its start, and a
// clock that counts on past midnight ("30:00" is 06:00 on the second day), so that sums are easy.
const MIDNIGHT = Date.parse('2027-01-11T00:00:00Z');
const DEGREES_PER_MINUTE = 70 / 60 / 1.3 / 111.195;

export const placeAt = (minutes) => ({ lat: 37 + minutes * DEGREES_PER_MINUTE, lng: 10 });

function minutesOf(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

export function at(clock, minutesLater = 0) {
  return new Date(MIDNIGHT + (minutesOf(clock) + minutesLater) * 60_000).toISOString();
}

export function clockOf(instant) {
  const minutes = (Date.parse(instant) - MIDNIGHT) / 60_000;
  return [Math.floor(minutes / 60), minutes % 60].map((n) => String(n).padStart(2, '0')).join(':');
}

export function pingAt(place, clock, minutesLater = 0) {
  return { ...placeAt(place), at: at(clock, minutesLater) };
}

export function stopAt(place, opens = '00:00', closes = '999:00') {
  const window = { windowFrom: at(opens), windowTo: at(closes) };
  return { id: `stop-${place}`, ...placeAt(place), ...window, status: 'pending' };
}
