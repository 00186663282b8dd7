import { screen } from '@testing-library/react-native';
import { buildSection, buildTalk } from '../support/builders';
import { buildRunSeries } from '../support/buildRunSeries';
import { openHistory, openNewestResult } from '../support/historyActions';
import { renderApp } from '../support/renderApp';
import { pressButton, pressDialogButton, pressElement } from '../support/userActions';

const CSV = 'CSV spreadsheet';
const PDF = 'PDF report';

/** The talk has one section of 60 s. By default it has one run, of 40.5 s. */
function buildSeed({
  name = 'Intro',
  title = 'Pitch',
  fieldsByRun = [{ actualSecs: [40.5] }],
} = {}) {
  const talk = buildTalk({ title, sections: [buildSection({ name, plannedSec: 60 })] });
  const runs = buildRunSeries(fieldsByRun.map((fields) => ({ talk, ...fields })));
  return { tier: 'pro', talks: [talk], runs };
}

async function exportFile(services, format) {
  await pressButton('Export');
  await pressDialogButton(services, format);
  return services.files.sharedFiles[0];
}

async function exportResult(format, fields = {}) {
  return exportFile(await openNewestResult(buildSeed(fields)), format);
}

test('Export leads to the upgrade prompt without Pro', async () => {
  await openHistory({ ...buildSeed(), tier: 'free' });

  await pressButton('Export');

  expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeOnTheScreen();
});

describe('the CSV of a result', () => {
  test('has a row of whole seconds per section, with a negative difference as a number', async () => {
    const { text } = await exportResult(CSV);

    expect(text.split('\r\n')[1]).toBe(
      '2026-01-01 09:00:00,Pitch,Live,Phone,Complete,60,40,-20,1,Intro,,Measured,60,,40,-20',
    );
  });

  test('keeps a name with a comma, quotes and Japanese in one cell of a UTF-8 file', async () => {
    const { text } = await exportResult(CSV, { name: 'Übung, "Q&A" 質疑' });

    expect(text).toMatch(/^\uFEFFStarted,/);
    expect(text).toContain(',"Übung, ""Q&A"" 質疑",');
  });

  test('keeps a formula as text', async () => {
    const { text } = await exportResult(CSV, { name: '=1+1' });

    expect(text).toContain(`,"'=1+1",`);
  });
});

describe('the PDF of a result', () => {
  test('keeps markup as text', async () => {
    const { text } = await exportResult(PDF, { name: '<b>x</b>', title: '<b>y</b>' });

    expect(text).toContain('&lt;b&gt;x&lt;/b&gt;');
    expect(text).not.toContain('<b>');
  });

  test('is named after the talk and the start time', async () => {
    const { fileName } = await exportResult(PDF, { title: 'Q1/Q2: review' });

    expect(fileName).toBe('Q1 Q2 review 2026-01-01 09.00.pdf');
  });
});

describe('the export of History', () => {
  test.each([
    [CSV, ',Rehearsal,', ',Live,'],
    [PDF, '>1:17<', '>0:44<'],
  ])('as a %s follows the filter', async (format, includedText, excludedText) => {
    const fieldsByRun = [{ actualSecs: [44] }, { actualSecs: [77], mode: 'practice' }];
    const services = await openHistory(buildSeed({ fieldsByRun }));
    await pressElement('radio', 'Rehearsal');

    const { text } = await exportFile(services, format);

    expect(text).toContain(includedText);
    expect(text).not.toContain(excludedText);
  });

  test('has German headings and semicolons on a German phone', async () => {
    const services = await renderApp({
      ...buildSeed(),
      configure: (phone) => {
        phone.deviceLocale = { languageTags: ['de-DE'], is24HourClock: true };
      },
    });
    await pressButton('Verlauf');

    await pressButton('Exportieren');
    await pressDialogButton(services, 'CSV-Tabelle');

    expect(services.files.sharedFiles[0].text).toMatch(/^\uFEFFBeginn;Vortrag;/);
  });

  test('shows progress while it runs', async () => {
    const services = await openHistory(buildSeed());
    services.files.sharePdf = () => new Promise(() => {});

    await exportFile(services, PDF);

    expect(screen.getByRole('progressbar', { name: 'Preparing the export' })).toBeOnTheScreen();
  });

  test('reports a failure and can be repeated', async () => {
    const services = await openHistory(buildSeed());
    services.files.sharePdf = () => Promise.reject(new Error('No space left on device'));

    await exportFile(services, PDF);

    expect(services.dialogs.openDialog.title).toBe('Couldn’t export');
    expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  });
});
