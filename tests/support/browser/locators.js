// Each `name` is a whole accessible name, or a pattern. `scope` is a page or a locator.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true });
}

export function getInput(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}
