import { endpoints } from '@wayload/core';
import { expect, test } from 'vitest';
import { testServer } from '../test-server';
import { createExampleFactory } from './examples';
import { applyMutation, listMutations } from './mutations';
import { sendRequest } from './send-request';

const server = await testServer();

test.each(Object.entries(endpoints))(
  '%s never answers bad input with a 5xx',
  async (name, endpoint) => {
    const createExample = await createExampleFactory(server, name);
    let request = await createExample();
    const failures = [];

    for (const mutation of listMutations(endpoint, request)) {
      const { status } = await sendRequest(server, name, applyMutation(request, mutation));
      if (status >= 500) failures.push({ ...mutation, status });

      // A successful write changes the example's records, so the next mutation needs fresh ones.
      if (status < 300 && endpoint.method !== 'GET') request = await createExample();
    }
    expect(failures).toEqual([]);
  },
);
