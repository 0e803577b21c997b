import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { basename } from 'node:path';
import { bringForward } from '../../src/lib/logbook/settings';
import { PAPER_HOURS } from '../export/madeUp';
import { pendingDrive, phoneIn, typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { mountApp, pick, press } from './harness';

async function phoneWithThreeDrives() {
  const phone = await onboardedPhone();
  await typeIn(phone, '2027-01-31 16:00-16:45', { supervisor: 'Mum', notes: 'Hill starts' });
  await typeIn(phone, '2027-02-28 10:00-11:00', { supervisor: 'Dad' });
  await typeIn(phone, '2027-03-01 21:00-21:30', { supervisor: 'Mum' });
  return phone;
}

async function openExport(phone) {
  const routes = await mountApp(phone);
  await press('Export', 'tab');
  return routes;
}

async function exportCsv(phone) {
  await press(/^CSV/);
  await press('Export CSV');
  return parse(phone.files.shared.at(-1).text, { bom: true });
}

test('acceptance check 10: three saved sessions export as a header and three rows, with supervisors', async () => {
  const phone = await phoneWithThreeDrives();
  await openExport(phone);
  await press('All');
  const [header, ...rows] = await exportCsv(phone);
  expect(header.join()).toBe('date,start,end,duration_h,distance,night_h,highway_h,supervisor,notes,source');
  expect(rows).toEqual([
    ['2027-01-31', '16:00', '16:45', '0.75', '0.00', '0', '0', 'Mum', '', 'manual'],
    ['2027-02-28', '10:00', '11:00', '1', '0.00', '0', '0', 'Dad', '', 'manual'],
    ['2027-03-01', '21:00', '21:30', '0.5', '0.00', '0.5', '0', 'Mum', '', 'manual'],
  ]);
});

test('the summary and the file follow the range', async () => {
  const phone = await phoneWithThreeDrives();
  await openExport(phone);
  expect(screen.getByText('2 h 15 min')).toBeVisible();
  await press('30 days');
  expect(screen.getByText('2 drives · 1 Feb 2027 – 2 Mar 2027')).toBeVisible();

  await press('Custom');
  await pick('To', '2027-02-27');
  expect(screen.getByText('No sessions in this range.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();

  await pick('To', '2027-01-31');
  await press('Include notes');
  expect((await exportCsv(phone)).map((row) => row[8])).toEqual(['notes', 'Hill starts']);
});

test('a custom range starts out with the hours brought forward, and says when it loses them', async () => {
  const phone = await phoneWithThreeDrives();
  await phone.send(bringForward(PAPER_HOURS));
  await openExport(phone);
  await press('Custom');
  expect(screen.getByText('24 h 15 min')).toBeVisible();
  await pick('From', '2027-01-01');
  expect(screen.getByText('The hours brought forward are outside these dates.')).toBeVisible();
});

test('with only hours brought forward, it says what becomes of them', async () => {
  const phone = await onboardedPhone();
  await phone.send(bringForward(PAPER_HOURS));
  await openExport(phone);
  expect(screen.getByText('No sessions in this range.')).toBeVisible();
  expect(screen.getByText(/The PDF will include your 22 h brought forward/)).toBeVisible();
});

test('only the latest file of each kind stays on the phone', async () => {
  const phone = await phoneWithThreeDrives();
  await openExport(phone);
  await press('Export PDF');
  await press('30 days');
  await press('Export PDF');
  await exportCsv(phone);
  expect(phone.files.paths().map((path) => basename(path))).toEqual([
    'roadtally-2027-02-01-to-2027-03-02.pdf',
    'roadtally-2027-02-01-to-2027-03-02-km.csv',
  ]);
});

test('without sharing it says so and keeps the file', async () => {
  const phone = await phoneWithThreeDrives();
  phone.files.setSharing(false);
  await openExport(phone);
  await press('Export PDF');
  expect(screen.getByText(/^Sharing isn’t available/)).toBeVisible();
  expect(phone.files.paths()).toEqual(['cache/Exports/pdf/roadtally-2027-01-31-to-2027-03-01.pdf']);

  phone.files.setSharing(true);
  await press('Export PDF');
  expect(screen.queryByText(/^Sharing isn’t available/)).toBeNull();
  expect(phone.files.shared).toHaveLength(1);
});

test('on a full disk it says that the file could not be made', async () => {
  const phone = await phoneWithThreeDrives();
  await openExport(phone);
  await phone.setDisk('full');
  await press('Export PDF');
  expect(screen.getByText(/^The file couldn’t be made/)).toBeVisible();
  expect(phone.files.shared).toEqual([]);
});

test.each([
  [/^1 unchecked drive/, /^\/unchecked$/],
  [/^1 pending drive/, /^\/review\//],
])('it points to %s', async (row, path) => {
  const phone = await onboardedPhone();
  await pendingDrive(phone);
  await pendingDrive(phone);
  const routes = await openExport(phone);
  await press(row);
  expect(routes.getPathname()).toMatch(path);
});

test('a drive without a supervisor gets one with a tap', async () => {
  const phone = await phoneWithThreeDrives();
  await typeIn(phone, '2027-03-02 08:00-08:30');
  await openExport(phone);
  await press(/^1 drive without a supervisor/);
  await press('Dad');
  await press('Done');
  expect(phone.snapshot().saved[0].supervisorName).toBe('Dad');
  expect(screen.queryByText('Before you export')).toBeNull();
});

test('it names the official form and the unit', async () => {
  await openExport(await phoneIn('US-IN'));
  expect(screen.getByText(/accepts only its own record.*State Form 54706/)).toBeVisible();
  await press('CSV');
  expect(screen.getByText(/^For a spreadsheet, in miles/)).toBeVisible();
});
