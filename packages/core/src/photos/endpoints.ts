import type { EndpointTable } from '../api/endpoint';
import { MAX_PHOTO_BYTES, photoSchema, photoTargetSchema } from './photo';

const onPhoto = { topic: 'shipments', access: 'member' } as const;

export const photoEndpoints = {
  uploadPhoto: {
    ...onPhoto,
    method: 'POST',
    path: '/photos',
    summary: 'Add a JPEG, PNG or WebP photo to an issue, a fuel stop or a stop',
    input: photoTargetSchema,
    upload: { maxBytes: MAX_PHOTO_BYTES },
    output: photoSchema,
    creates: true,
  },
  getPhoto: {
    ...onPhoto,
    method: 'GET',
    path: '/photos/:id',
    summary: 'Read a photo',
    produces: 'image/jpeg',
  },
  getThumbnail: {
    ...onPhoto,
    method: 'GET',
    path: '/photos/:id/thumbnail',
    summary: "Read a photo's square thumbnail",
    produces: 'image/jpeg',
  },
} as const satisfies EndpointTable;
