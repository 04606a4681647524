import { IconButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useQueryParams } from '../../../hooks/useQueryParams';
import { useWorkbookShare } from '../hooks/useWorkbookShare';
import { TransferSheet } from './TransferSheet';

/**
 * A header action, for admins, that shares the rows matching `filters` as a workbook.
 *
 * @param {{resource: 'orders'|'collections'|'expenses'|'balances', filters?: object}} props
 */
export function ExportButton({ resource, filters }) {
  const { isAdmin } = usePermissions();
  const { getToday } = useFormatters();
  const { params } = useQueryParams(filters);
  const { transfer, shareWorkbook, cancelTransfer } = useWorkbookShare();
  if (!isAdmin) {
    return null;
  }

  const title = `Export ${resource}`;
  const name = `${resource}-${getToday()}.xlsx`;
  const startExport = () =>
    shareWorkbook({ path: `/exports/${resource}`, params, name });

  return (
    <>
      <IconButton
        icon="download-outline"
        accessibilityLabel={title}
        onPress={startExport}
      />
      <TransferSheet
        title={title}
        name={name}
        transfer={transfer}
        onRetry={startExport}
        onCancel={cancelTransfer}
      />
    </>
  );
}
