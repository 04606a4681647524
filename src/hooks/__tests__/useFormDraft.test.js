import { buildUser } from '../../../test/fixtures';
import { startStore } from '../../../test/startStore';
import { deleteRecord } from '../../store/queue/writeThunks';
import { signOut } from '../../store/session/sessionThunks';
import { useFormDraft } from '../useFormDraft';
import { renderStoreHook, runEffects } from './renderStoreHook';

async function openForm(phone) {
  const hook = renderStoreHook(phone, () => useFormDraft('order:new'));
  await runEffects();
  return { ...hook.result.current, close: hook.unmount };
}

async function startWithDraft() {
  const phone = await startStore();
  const form = await openForm(phone);
  form.saveDraft({ note: 'half filled' });
  form.close();
  return { phone, recordId: form.recordId };
}

test('input and record ID survive a restart', async () => {
  const { phone, recordId } = await startWithDraft();

  await phone.restart();

  expect(await openForm(phone)).toMatchObject({
    recordId,
    draftValues: { note: 'half filled' },
  });
});

test('the draft of a record that was saved is not restored', async () => {
  const { phone, recordId } = await startWithDraft();
  await phone.saveOrder(recordId);

  const actual = await openForm(phone);

  expect(actual.draftValues).toBeNull();
  expect(actual.recordId).not.toBe(recordId);
});

test('the draft of a saved record does not return once that record is deleted', async () => {
  const { phone, recordId } = await startWithDraft();
  await phone.setOnline(false);
  await phone.saveOrder(recordId, { shouldSubmit: false });
  (await openForm(phone)).close();

  await phone.run(deleteRecord('order', recordId));

  expect((await openForm(phone)).draftValues).toBeNull();
});

test('another user does not see the draft', async () => {
  const { phone } = await startWithDraft();
  await phone.run(signOut());
  await phone.signIn(buildUser({ id: 'ravi', email: 'ravi@example.com' }));

  expect((await openForm(phone)).draftValues).toBeNull();
});

test('clearing cancels an autosave that is still due', async () => {
  const phone = await startStore();
  const form = await openForm(phone);
  form.saveDraft({ note: 'discarded' });

  await form.clearDraft();
  await runEffects(1000);

  expect((await openForm(phone)).draftValues).toBeNull();
});
