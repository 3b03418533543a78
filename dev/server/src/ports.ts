import { once } from 'node:events';
import { connect } from 'node:net';
import { Obstacle } from './obstacle';

/** The port that a setting names, once it is known to be free. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] ?? usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Obstacle(`${setting} has to be a port number, such as ${usual}.`);
  }
  if (await isListening(port)) {
    throw new Obstacle(
      `Port ${port} is taken. Stop what uses it, or choose another: ${setting}=${port + 1} npm run dev`,
    );
  }
  return port;
}

export function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}
