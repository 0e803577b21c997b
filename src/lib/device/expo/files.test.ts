import { onboardedPhone } from '../../../../test/phone/nodePhone';
import { deleteAllData } from '../../tracking/commands';

const PDF = { kind: 'pdf', name: 'log.pdf', html: '<p>Log</p>', paper: { width: 595, height: 842 } };

test('a PDF is shared under its own name, and leaves no other copy', async () => {
  const phone = await onboardedPhone();
  await phone.app.device.files.make(PDF);
  await phone.app.device.files.share(PDF);
  expect(phone.files.shared).toEqual([{ name: 'log.pdf', mimeType: 'application/pdf', text: PDF.html }]);
  expect(phone.files.paths()).toEqual(['cache/Exports/pdf/log.pdf']);
});

test.each([
  ['ios', []],
  ['android', ['downloads/chosen']],
])('on %s, picking keeps no copy and never deletes the user’s own file', async (manner, left) => {
  const phone = await onboardedPhone({ manner });
  const { files } = phone.app.device;
  expect(await files.pick(4)).toBeNull();
  phone.files.willPick('four');
  expect(await files.pick(4)).toEqual({ text: 'four' });
  phone.files.willPick('fives');
  expect(await files.pick(4)).toEqual({ problem: 'too-large' });
  expect(phone.files.paths()).toEqual(left);
});

test('Delete all data leaves no exported file', async () => {
  const phone = await onboardedPhone();
  await phone.app.device.files.make(PDF);
  await phone.app.device.files.make({ kind: 'backup', name: 'backup.jsonl', text: '{}' });
  expect(phone.files.paths()).toHaveLength(2);
  await phone.send(deleteAllData());
  expect(phone.files.paths()).toEqual([]);
});
