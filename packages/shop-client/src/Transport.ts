export interface TransportRequest {
  url: string;
  /** Lowercase hex SHA-256 of the only certificate that the handshake may accept. */
  certFingerprint: string;
  method: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  /** Deadline for the whole exchange. */
  timeoutMs: number;
  body?: string;
  /** Path of a file to stream as the request body, instead of `body`. */
  uploadPath?: string;
  /** Path that receives the body of a 200 response. It is created only once the body is complete. */
  downloadPath?: string;
  /** Called with the uploaded fraction of `uploadPath`, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface TransportResponse {
  status: number;
  /** Empty when the body was written to `downloadPath`. */
  body: string;
}

/** HTTPS with a pinned certificate. Implementations follow no redirect and retry no write. */
export interface Transport {
  /** Resolves for every HTTP status, and rejects with a `TransportError` when there is no response. */
  sendRequest(request: TransportRequest): Promise<TransportResponse>;
}

export type TransportErrorCode = 'pin_mismatch' | 'timeout' | 'unreachable';

export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly code: TransportErrorCode;

  constructor(code: TransportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
