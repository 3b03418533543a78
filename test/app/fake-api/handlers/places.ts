import { randomUUID } from 'node:crypto';
import { foldText, placeSearchTextOf } from '@wayload/core';

export function handlersFor() {
  const places = [];
  return {
    listPlaces: ({ viewer, input }) => ({
      items: places.filter(
        (place) =>
          place.workspaceId === viewer.workspaceId &&
          placeSearchTextOf(place).includes(foldText(input.q ?? '')),
      ),
      nextCursor: null,
    }),
    addPlace({ viewer: { workspaceId }, input }) {
      places.unshift({ ...input, id: randomUUID(), workspaceId, suggestedPosition: null });
      return places[0];
    },
  };
}
