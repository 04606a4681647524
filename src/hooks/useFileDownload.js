import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { downloadFile } from '../store/downloadThunks';

/** Returns a function that downloads `{path, params?, name, type, onProgress?, signal?}` to a temporary file. */
export function useFileDownload() {
  const dispatch = useDispatch();
  return useCallback(request => dispatch(downloadFile(request)), [dispatch]);
}
