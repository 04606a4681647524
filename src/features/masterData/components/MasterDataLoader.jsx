import { useRoute } from '@react-navigation/native';
import {
  ErrorState,
  NotFoundState,
  Screen,
  ScreenScroll,
  SkeletonDetail,
} from '../../../components';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { MASTER_DATA_TYPES } from '../utils/masterDataTypes';
import { FormSkeleton } from './FormSkeleton';

/** Loads the item that the route param `id` names, and renders `children(item, query)`. */
export function MasterDataLoader({
  type,
  backIcon,
  skeleton = <SkeletonDetail />,
  children,
}) {
  const id = useRoute().params?.id;
  const { path, label } = MASTER_DATA_TYPES[type];
  const query = useApiQuery(id ? `${path}/${id}` : null);

  if (!id || query.data) {
    return children(query.data, query);
  }
  return (
    <Screen title={label} backIcon={backIcon}>
      <ScreenScroll>
        <Placeholder type={type} query={query} skeleton={skeleton} />
      </ScreenScroll>
    </Screen>
  );
}

/** Also restores the autosaved input, and renders `children({ item, draft })`. `item` is null for a new one. */
export function MasterDataFormLoader({ type, children }) {
  const id = useRoute().params?.id;
  const draft = useFormDraft(`${type}:${id ?? 'new'}`);
  return (
    <MasterDataLoader type={type} backIcon="close" skeleton={<FormSkeleton />}>
      {item => (draft.isRestoring ? null : children({ item, draft }))}
    </MasterDataLoader>
  );
}

function Placeholder({ type, query: { error, refresh }, skeleton }) {
  const { label, icon } = MASTER_DATA_TYPES[type];
  if (error?.code === 'not_found') {
    return <NotFoundState icon={icon} label={label} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={refresh} />;
  }
  return skeleton;
}
