import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import type { FleetVehicle } from '@wayload/core';
import { useCallback } from 'react';
import { useApiList } from '../../api';

const REFETCH_MS = 30_000;

/** The whole fleet. No event tells of a tracker's call, so it is fetched again while in view. */
export function useFleet(): UseInfiniteQueryResult<FleetVehicle[]> {
  const fleet = useApiList('listFleet', { input: { limit: 200 } }, { whole: true });
  const { refetch } = fleet;

  useFocusEffect(
    useCallback(() => {
      const catchUp = (): void => void refetch({ cancelRefetch: false });
      catchUp();
      const timer = setInterval(catchUp, REFETCH_MS);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return fleet;
}
