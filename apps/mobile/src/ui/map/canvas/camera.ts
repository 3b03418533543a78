import type { Coordinates } from '@wayload/core';
import { LngLatBounds, type MapLibreMap } from 'maplibre-gl';
import type { MapContent } from '../map-content';

const CENTRAL_EUROPE = new LngLatBounds([0, 45], [22, 55]);
const CLOSEST_FRAMING_ZOOM = 8;
/** Keeps markers clear of the edges, and of the buttons at the left. */
const PADDING = { top: 48, bottom: 40, left: 76, right: 48 };

/** Returns the positions to keep in view. A selected trip's route excludes the other trucks. */
function getFramedPositions({
  stops = [],
  trail = [],
  onward = [],
  trucks = [],
  selectedTruckId,
  pin,
}: MapContent): Coordinates[] {
  const hasSelectedRoute = Boolean(selectedTruckId) && stops.length > 0;
  const framedTrucks = hasSelectedRoute
    ? trucks.filter(({ id }) => id === selectedTruckId)
    : trucks;
  return [...stops, ...trail, ...onward, ...framedTrucks, ...(pin ? [pin] : [])];
}

/** Changes when the map is about something else, and not when a truck merely drives on. */
function subjectOf({ stops = [], trucks = [], pin }: MapContent): string {
  const places = stops.map(({ lat, lng }) => [lat, lng]);
  return JSON.stringify([places, trucks.map((truck) => truck.id).sort(), pin]);
}

/** The pin or the truck that the user has just chosen, perhaps in a field or list beside the map. */
function newlyChosen(
  before: MapContent,
  { pin, trucks, selectedTruckId }: MapContent,
): Coordinates | undefined {
  if (pin && (pin.lat !== before.pin?.lat || pin.lng !== before.pin.lng)) return pin;
  if (selectedTruckId === before.selectedTruckId) return undefined;
  return trucks?.find((truck) => truck.id === selectedTruckId);
}

/** Keeps the content in view until the user moves the map, and again after recentring. */
export class Camera {
  private content?: MapContent;
  private isHeld = false;

  constructor(private readonly map: MapLibreMap) {
    map.on('click', () => (this.isHeld = true));
    map.on('boxzoomend', () => (this.isHeld = true));
    map.on('move', (event) => (this.isHeld ||= Boolean(event.originalEvent)));
    map.on('resize', () => {
      if (!this.isHeld) this.frame({ animate: false });
    });
  }

  follow(content: MapContent): void {
    const before = this.content;
    this.content = content;
    if (!before) {
      this.frame({ animate: false });
    } else if (this.isHeld) {
      const chosen = newlyChosen(before, content);
      if (chosen && !this.sees([chosen])) this.map.easeTo({ center: chosen });
    } else if (
      subjectOf(content) !== subjectOf(before) ||
      !this.sees(getFramedPositions(content))
    ) {
      this.frame({ animate: getFramedPositions(before).length > 0 });
    }
  }

  recentre(): void {
    this.map.stop();
    this.isHeld = false;
    this.frame({ animate: true });
  }

  zoomBy(levels: number): void {
    this.isHeld = true;
    this.map.zoomTo(this.map.getZoom() + levels, { duration: 200 });
  }

  private sees(positions: Coordinates[]): boolean {
    const view = this.map.getBounds();
    return positions.every((position) => view.contains(position));
  }

  private frame({ animate }: { animate: boolean }): void {
    const bounds = new LngLatBounds();
    for (const { lat, lng } of getFramedPositions(this.content ?? {})) bounds.extend([lng, lat]);
    this.map.fitBounds(bounds.isEmpty() ? CENTRAL_EUROPE : bounds, {
      padding: PADDING,
      maxZoom: CLOSEST_FRAMING_ZOOM,
      linear: true,
      animate,
    });
  }
}
