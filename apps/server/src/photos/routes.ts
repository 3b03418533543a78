import { photoWithId, type Photo, type photoEndpoints } from '@wayload/core';
import type { Reply, Route, Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { findSubjectToPhotograph, readPhoto, storePhoto } from './photos';
import { renditionsOf, type Renditions } from './renditions';

type PhotoEndpoints = typeof photoEndpoints;

function serving(rendition: keyof Renditions): Route<PhotoEndpoints['getPhoto' | 'getThumbnail']> {
  return async (call): Promise<Reply> => {
    const jpeg = await readPhoto(call, call.params.id, rendition);
    return (response) => response.type('jpeg').send(jpeg);
  };
}

export const photoRoutes: Routes<PhotoEndpoints> = {
  async uploadPhoto(call) {
    const subject = await findSubjectToPhotograph(call, call.input);
    // Before the transaction, so that no connection is held while the pixels are worked on.
    const renditions = await renditionsOf(call.file.buffer);
    const store = atomically<typeof call, Photo>(
      (context) => storePhoto(context, subject, renditions),
      async (_, id) => photoWithId(id),
    );
    return store(call);
  },
  getPhoto: serving('image'),
  getThumbnail: serving('thumbnail'),
};
