import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openPeopleImport, previewRows } from '../support/peopleImport';
import { createUniqueEmail } from '../support/Workplace';

test('inviting from a list', async ({ workplace, openPhone, captureScene }) => {
  const { supervisor, admin } = workplace;
  const { page } = await openPhone({ email: admin.email });
  await openPeopleImport(page);
  await captureScene(page, 'paste');

  await previewRows(page, [['Ivy Chen', 'Sales']]);
  await expect(page.getByText('Start the list with a row of column names')).toBeVisible();
  await captureScene(page, 'unreadable');

  await previewRows(page, [
    ['Name', 'Email', 'Roles', 'Reporting head', 'Guard sites', 'Department'],
    ['José Núñez', createUniqueEmail(), 'guard', supervisor.email, 'Harbor Depot'],
    ['Ravi Menon', createUniqueEmail(), 'supervisor', admin.email],
    ['Nina Petrov', createUniqueEmail(), '', supervisor.email],
    ['Ivy Chen', 'ivy.example.com'],
    ['Leo Santos', createUniqueEmail(), 'manager'],
    [supervisor.fullName, supervisor.email],
  ]);
  await expect(page.getByText('2 rows will be skipped')).toBeVisible();
  await captureScene(page, 'preview-faulty');
  await page.getByRole('radio', { name: /^New/ }).click();
  await captureScene(page, 'preview-new');

  await pressButton(page, 'Invite 3 people');
  await expect(page.getByText('3 people added')).toBeVisible();
  await captureScene(page, 'result');
});
