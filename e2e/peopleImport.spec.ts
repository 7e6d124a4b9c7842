import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openPeopleImport, previewRows } from './support/peopleImport';
import { createUniqueEmail, signInMember } from './support/Workplace';

test('an admin previews a pasted list and invites its valid rows once', async ({
  workplace,
  devApi,
  openPhone,
}) => {
  const [guardEmail, headEmail] = [createUniqueEmail(), createUniqueEmail()];
  const rows = [
    ['Staff list, March'],
    ['EMAIL', 'Name', 'Roles', 'Reporting head', 'Guard sites'],
    [guardEmail, 'José Núñez', 'guard', headEmail, 'Harbor Depot'],
    [headEmail, 'Ravi Menon', 'supervisor'],
    ['ivy.example.com', 'Ivy Chen'],
  ];
  const { page } = await openPhone({ email: workplace.admin.email });
  await openPeopleImport(page);

  await previewRows(page, rows);
  await expect(page.getByText('Line 5')).toBeVisible();
  await expect(page.getByText('“ivy.example.com” is not a valid email address.')).toBeVisible();

  await pressButton(page, 'Invite 2 people');
  await expect(page.getByText('2 people added')).toBeVisible();
  await expect.poll(() => devApi.listMail(guardEmail)).toHaveLength(1);
  expect(await signInMember(devApi, guardEmail)).toMatchObject({
    fullName: 'José Núñez',
    reportingHeadName: 'Ravi Menon',
    siteIds: [workplace.site.id],
  });

  await pressButton(page, 'Done');
  await openPeopleImport(page);
  await previewRows(page, rows.slice(0, -1));
  await expect(page.getByText('Everyone here is already added.')).toBeVisible();
});
