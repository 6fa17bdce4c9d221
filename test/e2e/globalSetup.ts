import { exportWebPreview, serveWebPreview } from '../../scripts/support/webPreview';

export default async function startPreview() {
  exportWebPreview();
  const { url, server } = await serveWebPreview();
  process.env.PREVIEW_URL = url;
  return () => server.close();
}
