import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Playwright's global setup: builds the preview into a temporary directory and serves it on a free
 * port, so later edits and other runs do not affect this run. Returns the teardown function.
 */
export default async function servePreviewBuild(): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'preview-build-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  const config = {
    configFile: join(__dirname, '../../../vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir: outputDirectory },
    preview: {
      port: 0,
      // Without a `Content-Encoding`, Vite compresses 20 MB for each new browser context.
      headers: { 'Cache-Control': 'max-age=86400, immutable', 'Content-Encoding': 'identity' },
    },
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
