import type { ServerLink } from '../src/connection/serverLink.ts';

/** The path under which the preview's host serves what a browser cannot do itself. */
export const BRIDGE_PATH = '/bridge';

export interface PreviewSetup {
  link: ServerLink;
  simulatorUrl: string;
  baseRpcUrls: string[];
}
