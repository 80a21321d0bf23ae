const STATES = ['loading', 'error', 'offline', 'saved'];

/** A scene of `path` in each state. `deniedCollections` limits which reads fail in 'error'. */
export function buildStateScenes(name, path, { deniedCollections } = {}) {
  return STATES.map((state) => ({ name: `${name}-${state}`, path, state, deniedCollections }));
}
