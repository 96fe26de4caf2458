import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'home', isMain: true, open: (app) => app.waitForText('Today’s crew') },
  {
    name: 'home-first-launch',
    isMain: true,
    data: 'empty',
    open: (app) => app.waitForText('Add your first worker'),
  },
  { name: 'home-extreme', data: 'extreme', open: (app) => app.waitForText('Today’s crew') },
];
