// Serves the mock weather service over real HTTP on 127.0.0.1.
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Fetch } from '../../src/adapters/forecast/requestText';
import { type Fault, getProviderName, type MockWeatherService, type ProviderName } from '../fakes/mockWeatherService';

const PARTIAL_BODY = '{"forecast":';

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function closeServer(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
}

/** Returns a port that this process has just opened and closed, so that a connection to it is refused. */
async function getClosedPort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await closeServer(server);
  return port;
}

/** Returns the type of the reply that it served. */
async function serveRequest(service: MockWeatherService, request: IncomingMessage, response: ServerResponse) {
  const headers = Object.fromEntries(Object.entries(request.headers).map(([name, value]) => [name, String(value)]));
  const reply = await service.handleRequest(`https:/${request.url}`, headers);
  switch (reply.type) {
    case 'network':
      response.destroy();
      break;
    case 'no_answer':
      break;
    case 'stalled_body':
      response.writeHead(200).write(PARTIAL_BODY);
      break;
    case 'cut_off_body':
      response.writeHead(200).write(PARTIAL_BODY, () => response.destroy());
      break;
    case 'response':
      response.writeHead(reply.status, reply.headers).end(reply.body);
      break;
  }
  return reply.type;
}

export async function startLoopbackServer(service: MockWeatherService) {
  const replyEvents = new EventEmitter();
  const server = createServer(async (request, response) =>
    replyEvents.emit(await serveRequest(service, request, response)),
  );
  const port = await listenOnFreePort(server);
  const isRefusedByProvider: Record<ProviderName, boolean> = { weatherApi: false, metNorway: false };

  /** Sends https://HOST/PATH to http://127.0.0.1:PORT/HOST/PATH, and rejects any URL but the two providers'. */
  const fetch: Fetch = async (url, init) => {
    const targetPort = isRefusedByProvider[getProviderName(url)] ? await getClosedPort() : port;
    const { host, pathname, search } = new URL(url);
    return globalThis.fetch(`http://127.0.0.1:${targetPort}/${host}${pathname}${search}`, init);
  };

  function setConnectionRefused(provider: ProviderName, isRefused: boolean): void {
    isRefusedByProvider[provider] = isRefused;
  }

  /** Resolves when the next reply of this `type` has been served. */
  async function waitForReply(type: Fault['type']): Promise<void> {
    await once(replyEvents, type);
  }

  return { fetch, setConnectionRefused, waitForReply, close: () => closeServer(server) };
}
