import { FIXED_NOW, buildEvent, buildSeason } from '../documents';
import { renderApp } from './renderApp';

const EVENT_DOCUMENTS = { ...buildSeason(), ...buildEvent() };

export function renderEvent(documents, options) {
  return renderApp('/events/event', {
    documents: { ...EVENT_DOCUMENTS, ...documents },
    now: FIXED_NOW,
    ...options,
  });
}
