import type { Coordinates } from '@wayload/core';

export interface MapStop extends Coordinates {
  kind: 'pickup' | 'delivery';
  /** Defaults to the stop's place in the list, counted from 1. */
  number?: number;
  done?: boolean;
}

export type TruckTone = 'moving' | 'late' | 'silent';

export interface MapTruck extends Coordinates {
  id: string;
  tone: TruckTone;
}

export interface MapContent {
  stops?: readonly MapStop[];
  /** The way driven, oldest position first. */
  trail?: readonly Coordinates[];
  /** The way still to go: the truck's position, then each open stop. */
  onward?: readonly Coordinates[];
  trucks?: readonly MapTruck[];
  selectedTruckId?: string | null;
  pin?: Coordinates | null;
}

export interface MapActions {
  onTruckPress?: (truckId: string) => void;
  /** Lets the user choose a position, by a tap or with the arrow keys and Enter. */
  onPick?: (position: Coordinates) => void;
}

export type MapScheme = 'light' | 'dark';

export interface MapTexts {
  label: string;
  recentre: string;
  zoomIn: string;
  zoomOut: string;
  credits: string;
  pickByKeyboard: string;
  zoomWithCtrl: string;
  zoomWithCommand: string;
  panWithTwoFingers: string;
}

/** On phones these cross into a web view, so they are plain data and top-level functions. */
export interface MapSurfaceProps extends MapActions {
  content: MapContent;
  scheme: MapScheme;
  language: string;
  texts: MapTexts;
  onFailure: () => void;
}
