import { useSession } from '../../../hooks/useSession';

/** Returns the user's vehicle, unless there is none or it is deactivated. */
export function useAssignedVehicle() {
  const { vehicle } = useSession().user;
  return vehicle?.active ? vehicle : undefined;
}
