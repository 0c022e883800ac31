import { foldWords } from '../names/words';
import { STATE_NAMES } from '../places/states';
import { stateAt } from '../places/supportedArea';
import type { Point } from '../schemas/common';
import { SENSITIVE_BIRDS } from './sensitiveList';

/** Why a post of this bird, here, can be public only as approximate. Null if it can be exact. */
export function sensitiveReason(species: string, point: Point): string | null {
  const typed = foldWords(species).join('');
  for (const { name, states } of SENSITIVE_BIRDS) {
    if (!typed.includes(foldWords(name).join(''))) continue;
    const state = states && stateAt(point);
    if (states && !(state && states.includes(state))) continue;
    const where = state ? ` in ${STATE_NAMES[state]}` : '';
    return `${name} is a sensitive species${where}, so a public post shows only its approximate location.`;
  }
  return null;
}
