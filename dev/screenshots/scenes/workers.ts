import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'workers', isMain: true, open: (app) => app.press('Workers') },
  { name: 'workers-empty', data: 'empty', open: (app) => app.press('Workers') },
  { name: 'workers-extreme', data: 'extreme', open: (app) => app.press('Workers') },
];
