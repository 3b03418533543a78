import { fonts } from '../../tokens';
import type { MapStop, TruckTone } from '../map-content';
import { markerColors } from '../map-tokens';

type StopMarker = { shape: 'stop'; kind: MapStop['kind']; number: number; done: boolean };
type Marker = StopMarker | { shape: 'truck' | 'dot'; tone: TruckTone } | { shape: 'pin' | 'town' };
type Pen = CanvasRenderingContext2D;

export const MARKER_PIXEL_RATIO = Math.max(2, Math.ceil(window.devicePixelRatio));
const SIZES = { stop: 30, truck: 28, dot: 28, pin: 40, town: 6 };

// Each path is drawn around the marker's centre.
const TRUCK =
  'M-6.5-4.5h8v7h-8zM1.5-2h2.8l2.2 2.2v2.3h-5M-2.6 4a1.4 1.4 0 1 0 0 .01M5.2 4a1.4 1.4 0 1 0 0 .01';
const TICK = 'M6.6-9l1.7 1.7 3-3.4';
const EXCLAMATION_MARK = 'M8.5-11.3v2.8M8.5-5.9v.01';
const DIAMOND = 'M0-13L13 0 0 13-13 0z';
const PIN = 'M0 19C-4 13-14 5-14-5a14 14 0 0 1 28 0C14 5 4 13 0 19z';

/** An image's id describes it, so that it can be drawn when the map first asks for it. */
export function markerId(marker: Marker): string {
  return JSON.stringify(marker);
}

function circle(radius: number, x = 0, y = 0): Path2D {
  const path = new Path2D();
  path.arc(x, y, radius, 0, 2 * Math.PI);
  return path;
}

function fill(pen: Pen, path: Path2D, color: string): void {
  pen.fillStyle = color;
  pen.fill(path);
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  lineWidth: number,
  color: string = markerColors.glyph,
): void {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(path);
}

/** A stop that is done turns hollow and gets a tick. */
function drawStop(pen: Pen, { kind, number, done }: StopMarker): void {
  const ink = done ? markerColors[kind] : markerColors.glyph;
  fill(pen, circle(done ? 13 : 14), ink);
  fill(pen, circle(done ? 11 : 12), done ? markerColors.glyph : markerColors[kind]);
  Object.assign(pen, {
    fillStyle: ink,
    font: `700 13px ${fonts.medium}, system-ui`,
    textAlign: 'center',
  });
  pen.fillText(String(number), 0, 4.5);
  if (!done) return;
  fill(pen, circle(5.5, 9, -9), ink);
  strokePath(pen, new Path2D(TICK), 1.4);
}

/** The tones differ in shape as well as colour: `silent` is hollow, and `late` has a badge. */
function drawTruck(context: CanvasRenderingContext2D, tone: TruckTone): void {
  const isHollow = tone === 'silent';
  const foreground = isHollow ? markerColors[tone] : markerColors.glyph;
  fill(context, circle(14), foreground);
  fill(context, circle(12), isHollow ? markerColors.glyph : markerColors[tone]);
  strokePath(context, new Path2D(TRUCK), 1.2, foreground);
  if (tone !== 'late') return;
  fill(context, circle(5.5, 8.5, -8.5), markerColors.late);
  fill(context, circle(4.7, 8.5, -8.5), markerColors.glyph);
  strokePath(context, new Path2D(EXCLAMATION_MARK), 1.6, markerColors.late);
}

/** A truck on a dense map, where its glyph would be illegible. `late` is a diamond. */
function drawDot(context: CanvasRenderingContext2D, tone: TruckTone): void {
  const outline = tone === 'late' ? new Path2D(DIAMOND) : circle(10);
  fill(context, outline, markerColors[tone]);
  strokePath(context, outline, 2);
  if (tone === 'silent') fill(context, circle(5), markerColors.glyph);
}

function drawPin(pen: Pen): void {
  fill(pen, new Path2D(PIN), markerColors.pin);
  strokePath(pen, new Path2D(PIN), 2);
  fill(pen, circle(5, 0, -5), markerColors.glyph);
}

export function drawMarker(id: string): ImageData {
  const marker = JSON.parse(id) as Marker;
  const side = SIZES[marker.shape] * MARKER_PIXEL_RATIO;
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context.');
  context.setTransform(MARKER_PIXEL_RATIO, 0, 0, MARKER_PIXEL_RATIO, side / 2, side / 2);
  if (marker.shape === 'stop') drawStop(context, marker);
  else if (marker.shape === 'truck') drawTruck(context, marker.tone);
  else if (marker.shape === 'dot') drawDot(context, marker.tone);
  else if (marker.shape === 'pin') drawPin(context);
  else fill(context, circle(2.5), markerColors.town);
  return context.getImageData(0, 0, side, side);
}
