import { format } from 'node:util';

// Messages are collected and not thrown, because React and the query client catch errors.
const messages = [];

for (const level of ['error', 'warn'])
  console[level] = (...args) => void messages.push(`console.${level}: ${format(...args)}`);

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
