import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback proxy to `target` (options of `net.connect`) until the test ends, and returns
 * its port. `handleConnection(socket, forwardSocket)` decides whether to call `forwardSocket(socket)`.
 */
export async function startTcpProxy(target, handleConnection) {
  function forwardSocket(socket) {
    const upstream = connect(target);
    socket.on('error', noop).on('close', () => upstream.destroy());
    socket.pipe(upstream.on('error', noop)).pipe(socket);
  }

  const proxy = createServer((socket) => handleConnection(socket.on('error', noop), forwardSocket));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return proxy.address().port;
}
