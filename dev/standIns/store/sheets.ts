import type { ReactNode } from 'react';
import { create } from 'zustand';

const useShown = create<{ sheet?: ReactNode; banner?: ReactNode }>(() => ({}));

/** Rendered beside the app, as a phone shows its store's sheets over an app. */
export const Sheets = () => useShown(({ sheet, banner }) => sheet ?? banner);

export const showBanner = (banner: ReactNode) => useShown.setState({ banner });

export async function showSheet<Answer>(draw: (answer: (given: Answer) => void) => ReactNode) {
  const given = await new Promise<Answer>((answer) => useShown.setState({ sheet: draw(answer) }));
  useShown.setState({ sheet: null });
  return given;
}
