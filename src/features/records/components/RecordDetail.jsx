import { useRoute } from '@react-navigation/native';

import { Screen, ScreenScroll } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecord';
import { useSession } from '../../../hooks/useSession';
import { ApprovalHints } from '../../approvals/components/ApprovalHints';
import { useNextApproval } from '../../approvals/hooks/useNextApproval';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useOpenModal } from '../hooks/useModalResult';
import { getRecordName } from '../utils/recordTypes';
import { CreatorButtons } from './CreatorButtons';
import { DecisionButtons } from './DecisionButtons';
import { RecordNotice } from './RecordNotices';
import { RecordPlaceholder } from './RecordPlaceholder';
import { StatusHistory } from './StatusHistory';

/**
 * The detail screen of the record named by the route param `id`. Each `render…`
 * prop receives the record. `renderFooter` applies when the user can neither
 * decide on the record nor edit it. `buildSubmitInput` returns the request body
 * that submits a draft, or null if the draft is incomplete.
 */
export function RecordDetail({
  entityType,
  renderSummary,
  renderBody,
  renderHeaderActions,
  renderFooter,
  buildSubmitInput,
}) {
  const { params } = useRoute();
  const { formatDay } = useFormatters();
  const query = useRecord(entityType, params.id);
  const { record } = query;
  const { user } = useSession();
  const openNextApproval = useNextApproval(record);
  const openRejection = useOpenModal('RejectRecord', outcome => {
    if (outcome === 'changed') {
      openNextApproval();
    }
  });

  if (!record) {
    return <RecordPlaceholder entityType={entityType} query={query} />;
  }

  const canDecide = record.allowedActions.includes('approve');

  function renderButtons() {
    if (canDecide) {
      return (
        <DecisionButtons
          entityType={entityType}
          record={record}
          onReject={() => openRejection({ entityType, id: record.id })}
          onApproved={openNextApproval}
        />
      );
    }
    if (record.allowedActions.includes('edit')) {
      const canSubmit =
        record.status === 'draft' && record.syncState !== 'failed';
      return (
        <CreatorButtons
          entityType={entityType}
          record={record}
          submitInput={canSubmit && buildSubmitInput(record)}
        />
      );
    }
    return renderFooter?.(record);
  }

  return (
    <Screen
      title={getRecordName(entityType, record, user?.role)}
      subtitle={`By ${record.createdByName} · ${formatDay(record.createdAt)}`}
      actions={renderHeaderActions?.(record)}
      footer={renderButtons()}
      banner={<SyncBanner />}
    >
      <ScreenScroll isRefreshing={query.isRefreshing} onRefresh={query.refresh}>
        {renderSummary(record)}
        <RecordNotice entityType={entityType} record={record} />
        {canDecide && <ApprovalHints entityType={entityType} record={record} />}
        {renderBody(record)}
        {record.statusEvents.length > 0 && (
          <StatusHistory entityType={entityType} record={record} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
