import { connect, createServer } from 'node:net';
import { listen } from '@knotyard/dev/listen';

/** A loopback proxy to `target` (options for `net.connect`) that can inject faults. */
export const startTcpProxy = async target => {
  const sockets = new Set();
  let isPartitioned = false;

  const forward = (source, destination) => {
    sockets.add(source);
    source.on('data', chunk => {
      if (!isPartitioned) {
        destination.write(chunk);
      }
    });
    // 'close' follows every error.
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  };

  const server = createServer({ noDelay: true }, client => {
    const upstream = connect({ ...target, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  const address = await listen(server);
  const { port } = server.address();

  const destroySockets = () => sockets.forEach(socket => socket.destroy());

  return {
    address,
    /** Closes every connection and refuses new ones, like a stopped server. */
    stop: () => {
      server.close();
      destroySockets();
    },
    /** Keeps connections open and drops their data, like a network partition. */
    partition: () => {
      isPartitioned = true;
    },
    restore: async () => {
      destroySockets();
      isPartitioned = false;
      if (!server.listening) {
        await listen(server, port);
      }
    },
  };
};
