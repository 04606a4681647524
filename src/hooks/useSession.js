import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  authenticate,
  refreshUser,
  signOut,
} from '../store/session/sessionThunks';
import { selectEntries } from '../store/slices/queueSlice';
import { selectSession } from '../store/slices/sessionSlice';

/** The signed-in user, and the actions that start and end a session. */
export function useSession() {
  const dispatch = useDispatch();
  const { status, user, signOutReason, isUpdateRequired } =
    useSelector(selectSession);
  const unsentCount = useSelector(state => selectEntries(state).length);

  const actions = useMemo(
    () => ({
      signIn: body => dispatch(authenticate('/auth/login', body)),
      setUp: body => dispatch(authenticate('/auth/setup', body)),
      setPassword: body => dispatch(authenticate('/auth/password', body)),
      signOut: () => dispatch(signOut()),
      refreshUser: () => dispatch(refreshUser()),
    }),
    [dispatch],
  );

  return {
    status,
    user,
    signOutReason,
    isUpdateRequired,
    unsentCount,
    ...actions,
  };
}
