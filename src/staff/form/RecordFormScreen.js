import { capitalizeText } from '@src/format/text';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';

/** Calls `children` once `query` is ready. `editTarget` is the result of useEditedRecord. */
export function RecordFormScreen({ recordType, editTarget, query, children }) {
  function renderContent() {
    if (editTarget.isNew || editTarget.record) return children();
    return <NotFoundState subject={capitalizeText(recordType)} />;
  }

  return (
    <StackScreen title={`${editTarget.isNew ? 'New' : 'Edit'} ${recordType}`}>
      {/* A link can change the id of an open screen. That starts another form. */}
      <QueryBoundary key={editTarget.record?.id} query={query} hasStaleNotice={false}>
        {renderContent}
      </QueryBoundary>
    </StackScreen>
  );
}
