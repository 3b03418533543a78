export type EventStream = object;

export const deviceEventStream: EventStream = {};
