import { expect, test } from 'vitest';
import { at, clockOf, pingAt, stopAt } from '../../../../test/straight-road';
import { forecastAtPosition, forecastAtStart, forecastAtStopEvent } from './forecast';

/** A truck that starts at 06:00 at the road's beginning and, while seen, pings every 5 minutes. */
class Truck {
  place = 0;
  minutes = 0;
  etas = [];
  slips = [];

  constructor(...stops) {
    this.stops = stops;
    this.note(forecastAtStart(stops, this.now)).ping();
  }

  get now() {
    return at('06:00', this.minutes);
  }

  note({ forecast, eta, slipMinutes }) {
    this.forecast = JSON.parse(JSON.stringify(forecast));
    if (eta && this.etas.at(-1) !== clockOf(eta)) this.etas.push(clockOf(eta));
    if (slipMinutes) this.slips.push(`${slipMinutes} min at ${clockOf(this.now)}`);
    return this;
  }

  ping() {
    return this.note(forecastAtPosition(this.forecast, pingAt(this.place, '06:00', this.minutes)));
  }

  drive(minutes, { pace = 1, seen = true } = {}) {
    for (let driven = 0; driven < minutes; driven += 5) {
      this.minutes += 5;
      this.place += 5 * pace;
      if (seen) this.ping();
    }
    return this;
  }

  stand(minutes, { seen = true } = {}) {
    return this.drive(minutes, { pace: 0, seen });
  }

  tap(status) {
    const stop = this.stops.find((open) => open.status !== 'done');
    Object.assign(stop, { status, [`${status}At`]: this.now });
    return this.note(forecastAtStopEvent(this.forecast, this.stops));
  }

  serve(wait = 0) {
    return this.tap('arrived')
      .stand(wait + 45)
      .tap('done');
  }

  driveDay(options) {
    return this.drive(270, options).stand(45, options).drive(270, options).stand(660, options);
  }
}

test.each([true, false])('a lawful three-day trip keeps one ETA (rests seen: %s)', (seen) => {
  const truck = new Truck(stopAt(0), stopAt(1320)).serve();
  truck.driveDay({ seen }).ping().driveDay({ seen }).drive(240).serve();
  expect(truck).toMatchObject({ etas: ['52:15'], slips: [] });
});

test.each([
  ['an hour early', 210],
  ['an hour late', 330],
])("a night's rest taken %s changes nothing", (_, secondStint) => {
  const truck = new Truck(stopAt(0), stopAt(720)).serve();
  truck
    .drive(270)
    .stand(45)
    .drive(secondStint)
    .stand(660)
    .drive(450 - secondStint);
  expect(truck).toMatchObject({ etas: ['30:30'], slips: [] });
});

test('a two-driver crew pulls the ETA forward as it passes each pause', () => {
  const truck = new Truck(stopAt(0), stopAt(780)).serve().drive(780);
  expect(truck).toMatchObject({ etas: ['31:30', '30:45', '19:45'], slips: [] });
});

test('an early truck is expected when the window opens, until it is there', () => {
  const truck = new Truck(stopAt(0), stopAt(120, '14:00')).serve();
  truck.drive(60).stand(180).drive(60).tap('arrived').stand(120);
  expect(truck).toMatchObject({ etas: ['14:00', '11:45'], slips: [] });
});

test('slow drift is announced each time it adds up to more than 30 minutes', () => {
  const truck = new Truck(stopAt(0), stopAt(260)).serve().drive(325, { pace: 0.8 });
  expect(truck.slips).toEqual(['31 min at 09:20', '31 min at 11:55']);
  expect(truck.etas.at(-1)).toBe('12:10');
});

test('hours of silence are judged by the position that ends them', () => {
  const silent = (pace) =>
    new Truck(stopAt(0), stopAt(240)).serve().drive(180, { pace, seen: false }).ping();
  expect(silent(1)).toMatchObject({ etas: ['10:45'], slips: [] });
  expect(silent(0.5)).toMatchObject({ etas: ['10:45', '12:15'], slips: ['90 min at 09:45'] });
});

test('loading that overruns slips, whether positions or only the tap show it', () => {
  const held = (seen) =>
    new Truck(stopAt(0), stopAt(60)).tap('arrived').stand(100, { seen }).tap('done');
  expect(held(true).slips).toEqual(['35 min at 07:20']);
  expect(held(false).slips).toEqual(['55 min at 07:40']);
});

test('a driver who leaves without tapping Loaded is followed to the next stop', () => {
  const truck = new Truck(stopAt(0), stopAt(180)).tap('arrived').stand(45).drive(180);
  expect(truck.slips).toEqual([]);
  expect(truck.etas.at(-1)).toBe('09:45');
});

test.each([
  ['belongs to the start', '06:01', '09:46', null],
  ['is a slip if it comes late', '07:00', '10:45', 180],
])('a first position two hours from the pickup %s', (_, clock, eta, slipMinutes) => {
  const { forecast } = forecastAtStart([stopAt(120), stopAt(180)], at('06:00'));
  expect(forecastAtPosition(forecast, pingAt(0, clock))).toMatchObject({
    eta: at(eta),
    slipMinutes,
  });
});

test('a stop event is weighed against the latest position only if that is newer', () => {
  const { forecast, stops } = new Truck(stopAt(60), stopAt(180)).drive(60).serve();
  expect(forecastAtStopEvent(forecast, stops, pingAt(0, '07:30')).eta).toBe(at('09:45'));
  expect(forecastAtStopEvent(forecast, stops, pingAt(120, '09:00')).eta).toBe(at('10:00'));
});

test('a position that announces nothing leaves nothing to store', () => {
  const { forecast } = new Truck(stopAt(0), stopAt(180)).serve();
  expect(forecastAtPosition(forecast, pingAt(10, '07:00')).forecast).toBe(forecast);
});

test('a lawful trip whose wait falls just when a break is due keeps one ETA', () => {
  const truck = new Truck(stopAt(810, '32:00'), stopAt(1230));
  truck.driveDay().drive(270).serve(45).drive(270).stand(660).drive(150);
  expect(truck.slips).toEqual([]);
  expect(truck.etas.slice(1)).toEqual(['50:45']);
});
