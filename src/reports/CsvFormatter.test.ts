import Papa from 'papaparse';
import { buildEvent, buildRun, buildSection, buildTalk } from '../../test/support/builders';
import { createI18n } from '../i18n/createI18n';
import { CsvFormatter } from './CsvFormatter';

function getRecords(run) {
  const formatter = new CsvFormatter(createI18n('en').t, ',');
  const text = formatter.formatHeader() + formatter.formatRuns([run]);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function getSectionCell(name) {
  return getRecords(buildRun({ talk: buildTalk({ sections: [buildSection({ name })] }) }))[0]
    .Section;
}

test.each(['+1', '-x', '@SUM(A1)', ' =1+1', '＝1+1', '=1\n+1', '1.2', '3-4'])(
  'marks the name %j as text',
  (name) => {
    expect(getSectionCell(name)).toBe(`'${name}`);
  },
);

test.each(['1.2 Method', 'Q&A; a = b', '2027'])('keeps the name %j as it is', (name) => {
  expect(getSectionCell(name)).toBe(name);
});

test('leaves the times of a section that was not reached empty', () => {
  const talk = buildTalk({ sections: [buildSection({ id: 'a' }), buildSection({ id: 'b' })] });

  const [, record] = getRecords(buildRun({ talk, events: [buildEvent('end', 70_000)] }));

  expect(record).toMatchObject({
    'Run status': 'Ended early',
    'Section status': 'Not reached',
    'Actual (s)': '',
    'Difference (s)': '',
  });
});
