import type { RootState } from '../root-reducer';
import type { Notice } from '../slices/notices';

/** The oldest notice that has not been dismissed. */
export const selectNotice = (state: RootState): Notice | undefined => state.notices[0];
