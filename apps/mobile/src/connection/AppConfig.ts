export interface AppConfig {
  pollIntervalMs: number;
  requestTimeoutMs: number;
}

export const PRODUCTION_CONFIG: AppConfig = {
  pollIntervalMs: 15_000,
  requestTimeoutMs: 8_000,
};
