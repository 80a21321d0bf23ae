import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen, goBack } from '@src/ui/Screen';

/** Calls `children` once `query` is ready. `edited` is the result of useEditedRecord. */
export function RecordFormScreen({ recordType, edited, query, children }) {
  function renderContent() {
    if (edited.isNew || edited.record) return children();
    return (
      <EmptyState
        icon="compass-outline"
        title={`No such ${recordType}`}
        message="It may have been deleted, or the link may be wrong."
        action={{ title: 'Go back', onPress: goBack }}
      />
    );
  }

  return (
    <StackScreen title={`${edited.isNew ? 'New' : 'Edit'} ${recordType}`}>
      {/* A link can change the id of an open screen. That starts another form. */}
      <QueryBoundary key={edited.record?.id} query={query} hasStaleNotice={false}>
        {renderContent}
      </QueryBoundary>
    </StackScreen>
  );
}
