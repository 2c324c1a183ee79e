import { createHash } from 'node:crypto';
import { Agent, type RequestOptions } from 'node:https';
import type { Duplex } from 'node:stream';
import { connect } from 'node:tls';
import { TransportError } from '../Transport.ts';

const HANDSHAKE_TIMEOUT_MS = 10_000;

/** An agent that hands a socket to a request only after the certificate has matched the pin. */
export class PinnedAgent extends Agent {
  private readonly certFingerprint: string;

  constructor(certFingerprint: string) {
    super({ keepAlive: true });
    this.certFingerprint = certFingerprint;
  }

  override createConnection(
    options: RequestOptions,
    callback: (error: Error | null, socket: Duplex) => void,
  ): undefined {
    // The certificate is self-signed, so the fingerprint comparison replaces chain validation.
    const socket = connect({
      host: options.host ?? undefined,
      port: Number(options.port),
      rejectUnauthorized: false,
    });
    const handleError = (error: Error): void => callback(error, socket);
    socket.once('error', handleError);
    socket.setNoDelay(true);
    socket.setTimeout(HANDSHAKE_TIMEOUT_MS, () => {
      socket.destroy(
        new TransportError('timeout', `TLS handshake timed out: timeoutMs=${HANDSHAKE_TIMEOUT_MS}`),
      );
    });
    socket.once('secureConnect', () => {
      const actual = createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');
      if (actual !== this.certFingerprint) {
        const message = `Certificate fingerprint mismatch: expected=${this.certFingerprint}, actual=${actual}`;
        socket.destroy(new TransportError('pin_mismatch', message));
        return;
      }
      socket.setTimeout(0);
      socket.off('error', handleError);
      callback(null, socket);
    });
    return undefined;
  }
}
