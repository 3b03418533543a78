/** A connection handler for a TCP proxy that can simulate an outage of the service behind it. */
export function createOutageSwitch() {
  const sockets = [];
  let isDown = false;

  return {
    handleConnection(socket, forwardSocket) {
      sockets.push(socket);
      if (isDown) socket.destroy();
      else forwardSocket(socket);
    },
    beginOutage() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isDown = false;
    },
  };
}
