import type { EndpointTable } from '../api/endpoint';
import { optionalText } from '../api/fields';
import { pageOf, pageQuerySchema } from '../api/paging';
import { placeSchema, placeTermsSchema } from './place';

const inAddressBook = { topic: 'places', access: 'office' } as const;

export const placeEndpoints = {
  listPlaces: {
    ...inAddressBook,
    method: 'GET',
    path: '/places',
    summary: "List or search the workspace's saved places, newest first",
    input: pageQuerySchema.extend({ q: optionalText }),
    output: pageOf(placeSchema),
  },
  addPlace: {
    ...inAddressBook,
    method: 'POST',
    path: '/places',
    summary: 'Save a place',
    input: placeTermsSchema,
    output: placeSchema,
    creates: true,
  },
  editPlace: {
    ...inAddressBook,
    method: 'PUT',
    path: '/places/:id',
    summary: 'Edit a place, which later bookings then leave as it is',
    input: placeTermsSchema,
    output: placeSchema,
  },
  deletePlace: {
    ...inAddressBook,
    method: 'DELETE',
    path: '/places/:id',
    summary: 'Delete a place',
  },
  dismissSuggestedPosition: {
    ...inAddressBook,
    method: 'DELETE',
    path: '/places/:id/suggested-position',
    summary: "Keep a place's pin in spite of where a driver arrived",
  },
} as const satisfies EndpointTable;
