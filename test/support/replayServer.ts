import { act, waitFor } from '@testing-library/react-native';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { type WebSocket, WebSocketServer } from 'ws';
import type { HttpMethod, PathWith, ResponseBody } from '../../src/services/api/requestTypes';
import type { ClientFrame, Schemas, ServerEvent } from '../../src/services/api/types';
import { listenOnFreePort } from './listenOnFreePort';

export interface RecordedRequest {
  method: string;
  /** The path as requested, such as `/threads/1`. */
  path: string;
  query: Record<string, string>;
  /** Parsed if it is JSON, otherwise text. */
  body: unknown;
  token: string | undefined;
}

type Responder<Body> = Body | ((request: RecordedRequest) => Body | Promise<Body>);
type Route = { method: string; pattern: RegExp; status: number; responder: Responder<unknown> };
type WithOptionalTime<Event> = Event extends ServerEvent
  ? Omit<Event, 'serverTime'> & { serverTime?: string }
  : never;

export type ReplayServer = Awaited<ReturnType<typeof startReplayServer>>;

/** A loopback stand-in for the API that answers from a script and replays socket events. */
export async function startReplayServer() {
  const routes: Route[] = [];
  const requests: RecordedRequest[] = [];
  const frames: ClientFrame[] = [];
  const sockets = new Set<WebSocket>();
  const faults = { isUnreachable: false, isSocketSilent: false };

  const httpServer = createServer((incoming, response) => {
    if (faults.isUnreachable) return void incoming.destroy();
    void answerRequest(incoming).then(({ status, body }) => {
      response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
      response.end(JSON.stringify(body));
    });
  });

  async function answerRequest(incoming: IncomingMessage) {
    const request = await readRequest(incoming);
    requests.push(request);
    const { status, responder } = routes.findLast(
      ({ method, pattern }) => method === request.method && pattern.test(request.path),
    ) ?? { status: 404, responder: { code: 'not_found', message: 'The route is not scripted.' } };
    const body = isFunction(responder) ? await responder(request) : responder;
    return { status, body };
  }

  const socketServer = new WebSocketServer({ server: httpServer, path: '/ws' });
  socketServer.on('connection', (socket) => {
    if (faults.isUnreachable) return socket.terminate();
    socket.on('close', () => sockets.delete(socket));
    socket.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ClientFrame;
      frames.push(frame);
      if (faults.isSocketSilent) return;
      if (frame.type === 'auth') sendEvent(socket, { type: 'ready' });
      if (frame.type === 'auth') sockets.add(socket);
      if (frame.type === 'ping') sendEvent(socket, { type: 'pong' });
    });
  });

  const port = await listenOnFreePort(httpServer);

  function getFrames<Type extends ClientFrame['type']>(type: Type) {
    return frames.filter((frame): frame is ClientFrame & { type: Type } => frame.type === type);
  }

  function getRequests<Method extends HttpMethod>(method: Method, path: PathWith<Method>) {
    const pattern = createPathPattern(path);
    return requests.filter((request) => request.method === method && pattern.test(request.path));
  }

  return {
    url: `http://127.0.0.1:${port}`,
    /** Set `isUnreachable` to reset every connection, `isSocketSilent` to answer no frame. */
    faults,
    getRequests,
    getFrames,
    getOpenSocketCount: () => sockets.size,

    /** The latest script for a route wins. A route without one answers `not_found`. */
    respond<Method extends HttpMethod, Path extends PathWith<Method>>(
      method: Method,
      path: Path,
      responder: Responder<ResponseBody<Method, Path>>,
    ): void {
      routes.push({ method, pattern: createPathPattern(path), status: 200, responder });
    },

    reject<Method extends HttpMethod>(
      method: Method,
      path: PathWith<Method>,
      status: number,
      error: Omit<Schemas['ErrorBody'], 'message'>,
      /** Holds the response back until it resolves. */
      release = Promise.resolve(),
    ): void {
      const responder = () => release.then(() => ({ message: 'Scripted failure.', ...error }));
      routes.push({ method, pattern: createPathPattern(path), status, responder });
    },

    /** Sends `event` once a socket is authenticated, and resolves when the app has handled it. */
    async emit(event: WithOptionalTime<ServerEvent>): Promise<void> {
      await waitFor(() => expect(sockets.size).toBeGreaterThan(0));
      await act(() => Promise.all([...sockets].map((socket) => deliverEvent(socket, event))));
    },

    /** Returns the frame of `type` at `index`, waiting until the app has sent it. */
    async waitForFrame<Type extends ClientFrame['type']>(type: Type, index = 0) {
      return waitFor(() => {
        const frame = getFrames(type)[index];
        if (!frame) throw new Error(`No ${type} frame at index ${index}.`);
        return frame;
      });
    },

    /** Closes with `closeCode`, or without a closing handshake. */
    dropSockets(closeCode?: number): void {
      for (const socket of sockets) {
        if (closeCode) socket.close(closeCode);
        else socket.terminate();
      }
      sockets.clear();
    },

    stop(): void {
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

function sendEvent(socket: WebSocket, event: WithOptionalTime<ServerEvent>): void {
  socket.send(JSON.stringify({ serverTime: new Date().toISOString(), ...event }));
}

/** Frames are ordered, so the answer to a protocol ping proves that the event has arrived. */
function deliverEvent(socket: WebSocket, event: WithOptionalTime<ServerEvent>): Promise<void> {
  sendEvent(socket, event);
  socket.ping();
  return new Promise((resolve) =>
    socket.once('pong', () => resolve()).once('close', () => resolve()),
  );
}

function isFunction(responder: unknown): responder is (request: RecordedRequest) => unknown {
  return typeof responder === 'function';
}

function createPathPattern(pathTemplate: string): RegExp {
  return new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`);
}

async function readRequest(incoming: IncomingMessage): Promise<RecordedRequest> {
  const url = new URL(incoming.url ?? '/', 'http://127.0.0.1');
  const bodyText = await text(incoming);
  const isJson = bodyText !== '' && incoming.headers['content-type']?.includes('application/json');
  return {
    method: (incoming.method ?? 'get').toLowerCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: isJson ? JSON.parse(bodyText) : bodyText,
    token: incoming.headers.authorization?.replace('Bearer ', ''),
  };
}
