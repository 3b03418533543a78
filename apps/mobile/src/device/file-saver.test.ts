import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSaver } from './file-saver';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const savePdf = (content) =>
  deviceFileSaver.save({
    name: 'SH-27-00001.pdf',
    type: 'application/pdf',
    bytes: new TextEncoder().encode(content).buffer,
  });

test('the share sheet gets the latest content of a file that is saved twice', async () => {
  await savePdf('%PDF unsigned');
  await savePdf('%PDF signed');
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;

  expect([await new File(uri).text(), mimeType]).toEqual(['%PDF signed', 'application/pdf']);
});
