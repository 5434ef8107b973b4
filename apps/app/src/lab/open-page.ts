import { openFrame, type OpenPage } from '@datacairn/lab/host';
import { ENGINE_MANIFEST } from '@/generated/engine-manifest';
import { labFolder } from '@/src/storage/lab-files';
import { frameContainer } from './EngineHost';

async function readFile(sha256: string): Promise<Blob> {
  const bytes = await labFolder.readBytes(sha256);
  if (!bytes) throw new Error('A file of the lab is no longer on this device.');
  return new Blob([bytes]);
}

export const openPage: OpenPage = ({ statusChanged }) => {
  if (!frameContainer.current) return Promise.reject(new Error('EngineHost is not mounted.'));
  // A phone's browser is as short of memory as its apps are.
  const oneAtATime = matchMedia('(pointer: coarse)').matches;
  return Promise.resolve(
    openFrame(frameContainer.current, {
      settings: () => ({ manifest: ENGINE_MANIFEST, oneAtATime }),
      statusChanged,
      readFile,
    }),
  );
};
