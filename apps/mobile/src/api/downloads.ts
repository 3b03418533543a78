import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { endpoints, type EndpointName, type Endpoints } from '@wayload/core';
import { useDevice } from '../device/device';
import type { RequestOf } from './client';
import { useApi } from './context';

type FileEndpoint = {
  [Name in EndpointName]: Endpoints[Name] extends { produces: string } ? Name : never;
}[EndpointName];

/** Fetches an endpoint's file and hands it to the user. */
export function useDownload<Name extends FileEndpoint>(
  name: Name,
): UseMutationResult<void, Error, RequestOf<Name> & { fileName: string }> {
  const api = useApi();
  const { fileSaver } = useDevice();

  return useMutation({
    async mutationFn(request) {
      const bytes = (await api.call<Name>(name, request)) as ArrayBuffer;
      await fileSaver.save({ name: request.fileName, type: endpoints[name].produces, bytes });
    },
  });
}
