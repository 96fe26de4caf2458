import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findLayoutProblems } from './findLayoutProblems';
import type { Scene } from './scene';
import { applyVariant, VARIANTS } from './variants';
import type { AppDriver } from '../automation/createAppDriver';
import { launchPreview } from '../automation/launchPreview';

const OUTPUT_DIRECTORY = 'screenshots';
const ACTION_TIMEOUT_MS = 15_000;
const LAYOUT_DELAY_MS = 350;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true } },
});

async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(path.join(__dirname, 'scenes'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(
      ({ name }) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/** Returns the problems that the scene caused. */
async function captureScene(app: AppDriver, scene: Scene): Promise<string[]> {
  const variantNames = options.variant ?? (scene.isMain ? Object.keys(VARIANTS) : ['light']);
  try {
    await applyVariant(app.page, {});
    await app.relaunch(scene);
    await scene.open(app);
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      if (variantNames.includes(variantName)) {
        await applyVariant(app.page, variant);
        await app.page.waitForTimeout(LAYOUT_DELAY_MS);
        const layoutProblems = await findLayoutProblems(app.page);
        app.problems.push(...layoutProblems.map((problem) => `${variantName}: ${problem}`));
        await app.page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`),
        });
      }
    }
  } catch (error) {
    app.problems.push(String(error));
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`) });
  }
  return app.problems.splice(0);
}

async function captureScreenshots(): Promise<void> {
  const scenes = await loadScenes();
  const preview = await launchPreview();
  const app = await preview.openApp({ data: 'empty' });
  app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  for (const scene of scenes) {
    const problems = await captureScene(app, scene);
    console.log([scene.name, ...problems].join('\n  '));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
  await preview.stop();
}

void captureScreenshots();
