import { Banner, useDisclosure } from '../../../components';
import { UnsentEntriesSheet } from './UnsentEntriesSheet';

export function UnsentEntriesNotice({ user, entries }) {
  const sheet = useDisclosure();
  const subject =
    entries.length === 1
      ? '1 unsent entry is'
      : `${entries.length} unsent entries are`;

  return (
    <>
      <Banner
        tone="info"
        icon="cloud-upload-outline"
        message={`${subject} safe on this phone.`}
        actionLabel="View"
        onAction={sheet.open}
      />
      <UnsentEntriesSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        user={user}
        entries={entries}
      />
    </>
  );
}
