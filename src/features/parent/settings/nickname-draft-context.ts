import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

interface NicknameDraft {
  /** The text of the nickname field, or null when it has not been edited. */
  draft: string | null;
  setDraft: (draft: string | null) => void;
}

/** ParentLayout owns the draft, because Settings unmounts when the gate locks in the background. */
export const NicknameDraftContext = createContext<NicknameDraft | null>(null);

export function useNicknameDraft(): NicknameDraft {
  const nicknameDraft = use(NicknameDraftContext);
  invariant(nicknameDraft !== null, 'useNicknameDraft requires a NicknameDraftContext provider');
  return nicknameDraft;
}
