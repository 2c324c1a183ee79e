import { createQueryStateScenes } from '../createQueryStateScenes.ts';
import type { Scene } from '../Scene.ts';

const SCREENS = [
  { name: 'server', buttonNames: [/^Shop server/], request: /GET \/status$/ },
  { name: 'alerts', buttonNames: ['Settings', /^Order alerts/], request: /GET \/alerts$/ },
  { name: 'backups', buttonNames: ['Settings', /^Backups/], request: /GET \/backup$/ },
  { name: 'devices', buttonNames: ['Settings', /^Devices/], request: /GET \/devices$/ },
  { name: 'agents', buttonNames: ['Settings', /^Agents/], request: /GET \/agent-tokens$/ },
  {
    name: 'agent-activity',
    buttonNames: ['Settings', /^Agent activity/],
    request: /GET \/agent-activity$/,
  },
];

export const scenes: Scene[] = SCREENS.flatMap(createQueryStateScenes);
