import type { Duty, FleetVehicle } from '@wayload/core';

export interface VehicleListProps {
  vehicles: FleetVehicle[];
  onEdit: (vehicle: FleetVehicle) => void;
  onOpenTracker: (vehicle: FleetVehicle) => void;
  onOpenTrip: (duty: Duty) => void;
}
