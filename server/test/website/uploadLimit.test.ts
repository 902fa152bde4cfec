import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { MAX_MULTIPART_BYTES } from '../../website/kit/upload';
import { serverForEachTest } from '../support/server';

const server = serverForEachTest();

it('rejects an oversized multipart request before its body is sent', async () => {
  const upload = request(`${server.url}/products/new`, {
    method: 'POST',
    headers: {
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': MAX_MULTIPART_BYTES + 1,
    },
  });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  const html = await text(response);
  upload.destroy();

  expect(response.statusCode).toBe(413);
  expect(html).toContain('Choose a file of up to 8 MB.');
});
