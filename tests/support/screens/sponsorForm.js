import { TEST_LOGINS } from '../../../dev/testLogins';
import { buildSponsor, buildStaffUser } from '../documents';
import { pressControl } from './controls';
import { renderStaffRoute } from './staffForms';

export const buildDiner = (fields) =>
  buildSponsor({ name: 'Dot’s Diner', description: '', ...fields });

/** The sponsor form stands for all six. It is opened from its list, so that Back has a target. */
export async function openForm(buttonName, options) {
  const documents = { ...buildDiner(), ...buildStaffUser(TEST_LOGINS.scorekeeper) };
  const app = await renderStaffRoute('/staff/sponsors', documents, options);
  await pressControl(buttonName);
  return app;
}

export const openStoredForm = (options) => openForm(/^Dot’s Diner/, options);
