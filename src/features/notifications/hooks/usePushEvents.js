import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

import { useSession } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesContext';
import { refreshNotifications } from '../../../store/notifications/notificationThunks';
import { useOpenNotification } from './useOpenNotification';

/** Opens the record of a tapped banner, including the tap that started the app. */
export function usePushEvents() {
  const dispatch = useDispatch();
  const { push } = useServices();
  const { user } = useSession();
  const openNotification = useOpenNotification();

  const handleEvent = useEffectEvent(({ data, isOpened }) => {
    if (!isOpened) {
      dispatch(refreshNotifications());
    } else if (data.userId === user.id) {
      openNotification(data);
    }
  });

  useEffect(() => push.onNotification(event => handleEvent(event)), [push]);
}
