import { capitalize } from '@src/format/text';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

/** Calls `children` once `query` is ready. `edited` is the result of useEditedRecord. */
export function RecordFormScreen({ recordType, edited, query, children }) {
  function renderContent() {
    if (edited.isNew || edited.record) return children();
    return <NotFoundState subject={capitalize(recordType)} />;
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
