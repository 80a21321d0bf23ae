import { createContext, useCallback, useContext, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    (question) => new Promise((resolve) => setRequest({ ...question, resolve })),
    [],
  );

  function sendAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog title={request.title} message={request.message} onClose={() => sendAnswer(false)}>
          <Button title={request.confirmTitle} onPress={() => sendAnswer(true)} />
          <Button
            title={request.cancelTitle ?? 'Cancel'}
            variant="secondary"
            onPress={() => sendAnswer(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns `confirm({ title, message, confirmTitle, cancelTitle })`, which resolves to the answer. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
