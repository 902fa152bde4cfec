import { createServer } from 'node:http';
import { listen, stopListening } from '@knotyard/dev/listen';
import { batchRequests } from '../../httpServer';

test('skips a request whose connection closed before its batch ran', async () => {
  const handledPaths = [];
  const httpServer = createServer(
    batchRequests((request, response) => {
      handledPaths.push(request.url);
      response.end();
    }),
  );
  const origin = `http://${await listen(httpServer)}`;
  httpServer.once('request', request => request.socket.destroy());

  await expect(fetch(`${origin}/aborted`)).rejects.toThrow();
  await fetch(`${origin}/complete`);
  await stopListening(httpServer);

  expect(handledPaths).toEqual(['/complete']);
});
