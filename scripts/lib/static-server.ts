import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import path from 'node:path';
import type { Duplex } from 'node:stream';

// Browsers detect the type of fonts, images and audio from their content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

// Defined by RFC 6455, section 1.3.
const WEBSOCKET_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';

/**
 * A development bundle opens Metro's reload sockets, and logs an error if they fail. This completes
 * the handshake and discards whatever follows.
 */
function acceptWebSocket(request: IncomingMessage, socket: Duplex): void {
  const key = request.headers['sec-websocket-key'];
  const digest = createHash('sha1').update(`${key}${WEBSOCKET_GUID}`).digest('base64');
  socket
    .on('error', () => socket.destroy())
    .on('end', () => socket.end())
    .resume();
  socket.write(
    'HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
      `Sec-WebSocket-Accept: ${digest}\r\n\r\n`,
  );
}

/** Serves a single-page web export: a path without an extension is a route and gets index.html. */
export function createStaticServer(directory: string): Server {
  return createServer(async (request, response) => {
    try {
      const { pathname } = new URL(request.url ?? '/', 'http://localhost');
      // Normalizing an absolute path removes every "..", which keeps it inside `directory`.
      const filePath = path.extname(pathname)
        ? path.normalize(decodeURIComponent(pathname))
        : 'index.html';
      const content = await readFile(path.join(directory, filePath));
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  }).on('upgrade', acceptWebSocket);
}
