import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Mirrors `TransportRequest` of `@shop/client`, because codegen cannot follow an import. */
export type PinnedRequest = {
  url: string;
  certFingerprint: string;
  method: string;
  headers: { [name: string]: string };
  timeoutMs: number;
  body?: string;
  uploadPath?: string;
  downloadPath?: string;
};

export type PinnedResponse = { status: number; body: string };

export type UploadProgress = { requestId: string; fraction: number };

export interface Spec extends TurboModule {
  /** Rejects with the code `pin_mismatch`, `timeout` or `unreachable`. */
  sendRequest(requestId: string, request: PinnedRequest): Promise<PinnedResponse>;
  readonly onUploadProgress: CodegenTypes.EventEmitter<UploadProgress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShopPinnedHttps');
