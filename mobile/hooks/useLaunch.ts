import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { resumeSession } from '@/lib/session/account';
import { removeUnusedFiles } from '@/lib/storage/unusedFiles';
import { services } from '@/services/services';
import { useSession } from '@/stores/session';
import { fontFiles } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

async function launch() {
  // Listed before any screen opens, so that a photo picked a moment later is never among them.
  const filesAtLaunch = await services().files.list();
  await resumeSession();
  await removeUnusedFiles(filesAtLaunch);
}

/** True once fonts and the stored session have loaded. */
export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const starting = useSession(({ phase }) => phase === 'starting');
  const [failure, setFailure] = useState<unknown>();
  const ready = !starting && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (starting) launch().catch(setFailure);
  }, [starting]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (failure && starting) throw failure;
  return ready;
}
