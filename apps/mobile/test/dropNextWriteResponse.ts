import { TransportError } from '@shop/client';

/** Lets the next write reach the server, then reports a timeout instead of its response. */
export function dropNextWriteResponse({ transport }) {
  const sendRequest = transport.sendRequest.getMockImplementation();
  transport.sendRequest.mockImplementation(async (request) => {
    const response = await sendRequest(request);
    if (request.method === 'GET') return response;
    transport.sendRequest.mockImplementation(sendRequest);
    throw new TransportError('timeout', 'Response dropped');
  });
}
