import { act } from '@testing-library/react-native';

import { createNetworkError } from '../../../test/createFakeApi';
import { buildExpense, buildPage } from '../../../test/fixtures';
import { startStore } from '../../../test/startStore';
import { attachReceipt } from '../../store/queue/writeThunks';
import { useReceiptUpload } from '../useReceiptUpload';
import { renderStoreHook } from './renderStoreHook';

test('an upload that gets no answer can be discarded', async () => {
  const expense = buildExpense();
  const phone = await startStore({
    routes: {
      'GET /expenses': buildPage([expense]),
      'GET /expenses/:id': expense,
      'POST /expenses/:id/receipt': createNetworkError,
    },
  });
  const photo = phone.services.fileStorage.createFile({
    name: 'bill.jpg',
    type: 'image/jpeg',
    content: 'photo',
  });
  await phone.run(attachReceipt(expense.id, photo));
  const { result } = renderStoreHook(phone, () => useReceiptUpload(expense.id));

  await act(() => result.current.discardUpload());

  expect(result.current.upload).toBeNull();
});
