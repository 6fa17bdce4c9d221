// Exports the dev entry for the browser and serves it on loopback.
import { execFileSync } from 'node:child_process';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const OUTPUT_DIRECTORY = path.resolve('build/web');

export function exportWebPreview(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'];
  execFileSync(process.execPath, ['--env-file=dev/expo.env', 'node_modules/expo/bin/cli', ...expoArguments], {
    stdio: 'inherit',
  });
}

export async function serveWebPreview(): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { etag: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The preview server has no TCP port');
  return { url: `http://127.0.0.1:${address.port}`, server };
}
