import type { Certificate } from '../../content/content-schema';
import { certificateClaimed } from '../events';
import type { AppThunk } from '../root-reducer';

/** Returns false, and changes nothing, when the certificate is already owned or costs more than the balance. */
export function exchangeCertificate({ id, cost }: Pick<Certificate, 'id' | 'cost'>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { profile, claims } = getState();
    const claimedAt = new Date().toISOString();
    dispatch(certificateClaimed({ certificateId: id, claimedAt, nicknameAtClaim: profile.nickname, cost }));
    return getState().claims !== claims;
  };
}
