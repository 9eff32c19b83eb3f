import { DEFAULT_NICKNAME, findNicknameError, type NicknameError } from '../../domain/nickname';
import type { AppThunk } from '../root-reducer';
import { nicknameChanged, profileCreated } from '../slices/profile';

/** A blank input becomes DEFAULT_NICKNAME. Returns the validation error, or null on success. */
export function completeFirstRun(input: string): AppThunk<NicknameError | null> {
  return (dispatch) => {
    const nickname = input.trim() || DEFAULT_NICKNAME;
    const error = findNicknameError(nickname);
    if (error === null) dispatch(profileCreated({ nickname, createdAt: new Date().toISOString() }));
    return error;
  };
}

/** Returns the validation error, or null on success. */
export function changeNickname(input: string): AppThunk<NicknameError | null> {
  return (dispatch) => {
    const error = findNicknameError(input);
    if (error === null) dispatch(nicknameChanged(input.trim()));
    return error;
  };
}
