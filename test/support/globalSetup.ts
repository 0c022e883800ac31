import { buildPreview } from '../../dev/previewBuild';

export default async function setUp() {
  if (!process.env.SKIP_BUILD) await buildPreview();
}
