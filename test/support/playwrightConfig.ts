import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

/** Builds the preview into `build/<name>/` and serves it to the system's Chromium. */
export const createPlaywrightConfig = ({
  name,
  port,
  viteConfig = 'dev/vite.config.mjs',
  ...overrides
}) => {
  const buildDirectory = path.join(PROJECT_DIRECTORY, 'build', name);
  const viteOptions = `--config ${viteConfig} --outDir "${buildDirectory}/site" --logLevel error`;
  const baseURL = `http://127.0.0.1:${port}`;

  return defineConfig(
    {
      testMatch: '*.spec.ts',
      outputDir: path.join(buildDirectory, 'results'),
      reporter: 'list',
      timeout: 90_000,
      expect: {timeout: 15_000},
      use: {
        baseURL,
        viewport: {width: 390, height: 844},
        hasTouch: true,
        locale: 'en-US',
        launchOptions: {executablePath: findChromium()},
      },
      webServer: {
        command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
        cwd: PROJECT_DIRECTORY,
        url: baseURL,
        timeout: 300_000,
      },
    },
    overrides,
  );
};
